// Stands in for a phone's native screens, which hide a covered tab but keep its layout. Their
// browser version uses `display: none`, under which the list measures no row and so draws them all.

export function hideCoveredTabs() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('div[style*="z-index: -1"] > [aria-hidden="true"] { visibility: hidden }');
  document.adoptedStyleSheets.push(sheet);
}
