import type { Page } from '@playwright/test';

/** Runs in the browser, so it can use nothing from the module's scope. */
function inspectDocument(): string[] {
  const MIN_TOUCH_SIZE = 44;
  const ROUNDING_TOLERANCE = 0.5;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'];
  const CONTROL_SELECTOR = [
    'a[href], button, input, select, textarea, [tabindex="0"]',
    ...CONTROL_ROLES.map(role => `[role="${role}"]`),
  ].join(', ');

  function isRendered(element: Element): boolean {
    return element.checkVisibility({ visibilityProperty: true });
  }

  /** Icons are private-use characters, which are no label. */
  function getLabel(element: HTMLInputElement): string {
    const label = element.ariaLabel ?? (element.labels?.[0] ?? element).innerText ?? '';
    return label.replace(/\p{Private_Use}/gu, '').trim();
  }

  function describeElement(element: HTMLInputElement): string {
    return `${element.role ?? element.localName} "${getLabel(element).slice(0, 60)}"`;
  }

  /** Content may be wider than a horizontal scroller, or than a text that ends in an ellipsis. */
  function isOverflowIntended(element: Element): boolean {
    for (let parent = element.parentElement; parent !== null; parent = parent.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(parent);
      if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis') {
        return true;
      }
    }
    return false;
  }

  function isOverflowing(element: Element): boolean {
    const { left, right, width } = element.getBoundingClientRect();
    const isOutside = left < -ROUNDING_TOLERANCE || right > innerWidth + ROUNDING_TOLERANCE;
    return width > 0 && isOutside && isRendered(element) && !isOverflowIntended(element);
  }

  const problems = [...document.body.querySelectorAll('*')]
    .filter(element => isOverflowing(element) && !isOverflowing(element.parentElement))
    .map(element => `Horizontal overflow: ${describeElement(element)}`);

  const controls = [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isRendered);
  for (const control of controls) {
    if (getLabel(control) === '') {
      problems.push(`No label: ${control.cloneNode().outerHTML.slice(0, 200)}`);
    }
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TOUCH_SIZE - ROUNDING_TOLERANCE) {
      const size = `${Math.round(width)}x${Math.round(height)}`;
      problems.push(`Touch target of ${size}: ${describeElement(control)}`);
    }
  }
  return problems;
}

/** Lists horizontal overflow, unlabelled controls and small touch targets, in editors too. */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  const problems = await page.evaluate(inspectDocument);
  for (const editor of await page.locator('iframe').filter({ visible: true }).all()) {
    problems.push(...(await editor.contentFrame().locator('body').evaluate(inspectDocument)));
  }
  return problems;
}
