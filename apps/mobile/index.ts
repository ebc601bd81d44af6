import "./widgets/register";
import "expo-router/entry";
