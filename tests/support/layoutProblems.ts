/** Runs in the page, so it can use nothing from outside its own body. */
export function findLayoutProblems(): string[] {
  const MIN_TOUCH_TARGET = 47.5;
  const TOLERANCE = 1;
  // At 200% a longer word, such as "decontamination", can be wider than a 320-point card.
  const MAX_UNBROKEN_WORD_LENGTH = 12;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=link]';
  const problems = new Set<string>();
  const topLayer = [...document.querySelectorAll('[aria-modal=true]')].pop() ?? document.body;

  function isVisible(element: Element): boolean {
    const { width, height } = element.getBoundingClientRect();
    return width > 0 && height > 0 && !element.closest('[aria-hidden=true], svg');
  }

  /** Text in a horizontal scroller or under a line limit is clipped intentionally. */
  function isIntentionallyClipped(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, textOverflow, webkitLineClamp } = getComputedStyle(element);
    const isClipped =
      overflowX === 'auto' || textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    return isClipped || isIntentionallyClipped(element.parentElement);
  }

  function checkControl(control: Element): void {
    const name = control.getAttribute('aria-label') ?? control.textContent ?? '';
    const { width, height } = control.getBoundingClientRect();
    if (name.trim() === '') problems.add(`A ${control.tagName} control has no name`);
    if (Math.min(width, height) < MIN_TOUCH_TARGET) problems.add(`Small touch target: ${name}`);
  }

  function checkText(textNode: Node, element: Element): void {
    const range = document.createRange();
    const container = (element.closest(CONTROL_SELECTOR) ?? document.body).getBoundingClientRect();
    for (const word of (textNode.textContent ?? '').matchAll(/[A-Za-z0-9]+/g)) {
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      const isBroken = range.getClientRects().length > 1;
      if (isBroken && word[0].length <= MAX_UNBROKEN_WORD_LENGTH)
        problems.add(`Word broken across lines: ${word[0]}`);
      if (
        left < container.left - TOLERANCE ||
        right > Math.min(container.right, innerWidth) + TOLERANCE
      ) {
        problems.add(`Text outside its container: ${textNode.textContent}`);
      }
    }
  }

  [...topLayer.querySelectorAll(CONTROL_SELECTOR)].filter(isVisible).forEach(checkControl);
  const walker = document.createTreeWalker(topLayer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    if (element && isVisible(element) && !isIntentionallyClipped(element))
      checkText(walker.currentNode, element);
  }
  return [...problems];
}
