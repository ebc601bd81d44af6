export const widgetsDirectory = "file:///mock/document/";

/** What each widget was made with, and the props it was last given. */
export const widgets = {};

export function createWidget(name, layout, props) {
  widgets[name] = { layout, props };
  return { updateSnapshot: (next) => (widgets[name].props = next) };
}
