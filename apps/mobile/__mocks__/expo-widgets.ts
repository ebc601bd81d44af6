export const widgetsDirectory = "file:///mock/document/";

/** Each widget's layout, and the props that its timeline holds for now. */
export const widgets = {};

export function createWidget(name, layout, initialProps) {
  let timeline = [];
  widgets[name] = {
    layout,
    readProps: () =>
      timeline.findLast(({ date }) => date <= Date.now())?.props ??
      initialProps,
  };
  return {
    updateTimeline: (entries) => (timeline = entries),
    updateSnapshot: (props) => (timeline = [{ date: 0, props }]),
  };
}
