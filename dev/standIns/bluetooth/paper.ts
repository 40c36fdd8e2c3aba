/** Hangs a receipt over the app. A tap tears it off. */
export function showPaper(text: string): void {
  const paper = document.body.appendChild(document.createElement('pre'));
  paper.ariaLabel = 'Printed paper';
  paper.textContent = text;
  paper.style.cssText = `position: fixed; z-index: 99999; box-shadow: 0 2px 12px gray;
    top: 0; left: 50%; translate: -50%; max-height: 75vh; overflow: auto;
    margin: 0; padding: 16px 12px; font: 11px monospace; color: black; background: white; cursor: pointer`;
  paper.onclick = () => paper.remove();
}
