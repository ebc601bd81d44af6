import type { Locator, Page } from "@playwright/test";

export function button(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function field(page: Page, name: string) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true });
}

/** Screens under the top one stay mounted, so their text is left out. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}
