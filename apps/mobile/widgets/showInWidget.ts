import type { WidgetContent } from "./widgetContent";

/** The web has no widget; each phone has a twin of this file. */
export async function showInWidget(_content: WidgetContent): Promise<void> {}
