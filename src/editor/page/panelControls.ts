const ICON_PATHS = {
  previous: 'M6 15l6-6 6 6',
  next: 'M6 9l6 6 6-6',
  close: 'M6 6l12 12M18 6L6 18',
  replace: 'M4 8h15M15 4l4 4-4 4M20 16H5M9 12l-4 4 4 4',
};

type ButtonContent = { icon: keyof typeof ICON_PATHS } | { text: string };

export function createButton(
  label: string,
  content: ButtonContent,
  onClick: () => void,
): HTMLButtonElement {
  const button = document.createElement('button');
  button.setAttribute('aria-label', label);
  if ('text' in content) {
    button.textContent = content.text;
  } else {
    button.innerHTML = `<svg viewBox="0 0 24 24" aria-hidden="true" fill="none"
      stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
      <path d="${ICON_PATHS[content.icon]}"/></svg>`;
  }
  // The input keeps the focus, and so the keyboard stays open.
  button.addEventListener('mousedown', event => event.preventDefault());
  button.addEventListener('click', onClick);
  return button;
}

/** An input whose text the keyboard never corrects. */
export function createInput(attributes: Record<string, string>): HTMLInputElement {
  const input = document.createElement('input');
  const allAttributes = {
    autocapitalize: 'off',
    autocomplete: 'off',
    autocorrect: 'off',
    spellcheck: 'false',
    ...attributes,
  };
  for (const [name, value] of Object.entries(allAttributes)) {
    input.setAttribute(name, value);
  }
  return input;
}

export function createGroup(tagName: 'div' | 'label', ...children: HTMLElement[]): HTMLElement {
  const group = document.createElement(tagName);
  group.append(...children);
  return group;
}
