// Stands in for a phone's native screens, which hide what is covered but keep its layout. In a
// browser a covered tab stays focusable, and a covered card gets `display: none`, under which the
// list measures every row as empty and so draws them all.

export function hideCoveredScreens() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    div[style*="z-index: -1"] > [aria-hidden="true"] { visibility: hidden }
    div[style*="display: none"]:has(> [aria-hidden="true"]) { display: flex !important }
  `);
  document.adoptedStyleSheets.push(sheet);
}
