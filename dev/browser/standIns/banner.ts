const BANNER_DURATION_MS = 8_000;

const container = document.querySelector('#alerts');

/** Stands in for a notification or the share sheet. */
export function showBanner(text: string, onClick?: () => void) {
  const banner = Object.assign(document.createElement('button'), {
    textContent: text,
    dir: 'auto',
  });
  banner.onclick = () => {
    banner.remove();
    onClick?.();
  };
  container?.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function removeBanners() {
  container?.replaceChildren();
}
