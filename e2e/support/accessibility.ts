import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

type AxeNode = Awaited<ReturnType<AxeBuilder['analyze']>>['violations'][number]['nodes'][number];

/**
 * A marker can lie partly under a control that floats over the map. WCAG 2.5.8 exempts it, because
 * the list of places has an equivalent target of full size.
 */
function isObscuredMapMarker({ html, any: checks }: AxeNode): boolean {
  return (
    html.includes('data-testid="map-marker"') &&
    checks.some(({ id, data }) => id === 'target-size' && data?.messageKey === 'partiallyObscured')
  );
}

/** Returns one line for each element that breaks a WCAG 2.2 AA rule of axe. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.filter((node) => !isObscuredMapMarker(node)).map(({ html }) => `${id}: ${html}`),
  );
}
