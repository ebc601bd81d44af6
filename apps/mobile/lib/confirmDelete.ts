import { confirm } from "@/stores/prompts";

export function confirmDelete(
  title: string,
  consequence: string,
): Promise<boolean> {
  return confirm({
    title: `Delete “${title}”?`,
    message: consequence,
    confirmLabel: "Delete",
    destructive: true,
  });
}
