/** A part of the panel. `refresh` shows changes that the app or a test made to the device. */
export interface Widget {
  element: HTMLElement;
  refresh?: () => void;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export function createSection(title: string, widgets: Widget[]): Widget {
  const children = widgets.map((widget) => widget.element);
  return {
    element: createElement('section', {}, createElement('h2', {}, title), ...children),
    refresh: () => widgets.forEach((widget) => widget.refresh?.()),
  };
}

export function createButtonRow(actionsByLabel: Record<string, () => void>): Widget {
  const buttons = Object.entries(actionsByLabel).map(([label, onclick]) =>
    createElement('button', { onclick }, label),
  );
  return { element: createElement('div', { className: 'buttons' }, ...buttons) };
}

export function createCheckbox(
  label: string,
  getValue: () => boolean,
  setValue: (value: boolean) => void,
): Widget {
  const input = createElement('input', { type: 'checkbox' });
  input.addEventListener('change', () => setValue(input.checked));
  return {
    element: createElement('label', {}, label, input),
    refresh() {
      input.checked = getValue();
    },
  };
}

export function createNumberField(
  label: string,
  range: { min: string; max: string },
  getValue: () => number,
  setValue: (value: number) => void,
): Widget {
  const input = createElement('input', { type: 'number', step: 'any', required: true, ...range });
  input.addEventListener('change', () => {
    if (input.reportValidity()) setValue(input.valueAsNumber);
  });
  return createField(label, input, () => String(getValue()));
}

export function createSelect<Value extends string>(
  label: string,
  values: readonly Value[],
  getValue: () => Value,
  setValue: (value: Value) => void,
): Widget {
  const select = createElement('select', {}, ...values.map((value) => new Option(value)));
  select.addEventListener('change', () => setValue(select.value as Value));
  return createField(label, select, getValue);
}

export function createOutput(label: string, getValue: () => string): Widget {
  return createField(label, createElement('output', {}), getValue);
}

function createField(
  label: string,
  control: HTMLInputElement | HTMLSelectElement | HTMLOutputElement,
  getValue: () => string,
): Widget {
  return {
    element: createElement('label', {}, label, control),
    refresh() {
      const value = getValue();
      const isBeingEdited = control.matches(':focus');
      if (!isBeingEdited && control.value !== value) control.value = value;
    },
  };
}
