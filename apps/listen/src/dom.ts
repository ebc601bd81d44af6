export function byId<Found extends Element = HTMLElement>(id: string): Found {
  return find(document, `#${id}`);
}

export function find<Found extends Element = HTMLElement>(
  root: ParentNode,
  selector: string,
): Found {
  const found = root.querySelector<Found>(selector);
  if (!found) throw new Error(`The page has no ${selector}`);
  return found;
}

export function fromTemplate(id: string): DocumentFragment {
  return document.importNode(byId<HTMLTemplateElement>(id).content, true);
}

export function showView(name: "mix" | "inactive" | "unreachable"): void {
  byId("view").replaceChildren(fromTemplate(`${name}-view`));
}
