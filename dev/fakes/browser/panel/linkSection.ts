import { createElement, createSection, type Widget } from './elements';
import type { LinkControls, OpenedLink } from '../../links';

const URL_PATTERN = /(https?:\/\/\S*[^\s.,])/;

function createLinkItem({ kind, ...fields }: OpenedLink): HTMLElement {
  const parts = Object.values(fields)
    .filter(Boolean)
    .join(' · ')
    .split(URL_PATTERN)
    .map((part) =>
      URL_PATTERN.test(part) ? createElement('a', { href: part, target: '_blank' }, part) : part,
    );
  return createElement('li', {}, createElement('strong', {}, `${kind} `), ...parts);
}

export function createLinkSection(links: LinkControls): Widget {
  const list = createElement('ul', {});

  function addNewLinks(): void {
    const newLinks = links.getOpenedLinks().slice(list.childElementCount);
    newLinks.forEach((link) => list.prepend(createLinkItem(link)));
  }

  return createSection('Calls, messages and links', [{ element: list, refresh: addNewLinks }]);
}
