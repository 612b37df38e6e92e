/** The Halqa mark. The app, the launcher icons and the splash all draw this. */
export function createMarkSvg(colors: {accent: string; story: string}): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <path d="M22.4 6.1A18 18 0 1 0 41.9 25.6" fill="none" stroke="${colors.accent}" stroke-width="7" stroke-linecap="round"/>
  <circle cx="36.7" cy="11.3" r="5.6" fill="${colors.story}"/>
</svg>`;
}
