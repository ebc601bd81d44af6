export function OpenMilestones(): null {
  return null;
}
