/** Marks the status bar and the home indicator, so that content under either one is noticed. */
export const SYSTEM_BARS_STYLESHEET = `
  body::before, body::after { position: fixed; z-index: 10000; mix-blend-mode: difference; }
  body::before {
    content: '9:41';
    top: 0;
    left: 32px;
    color: white;
    font: 15px / env(safe-area-inset-top) Inter_600SemiBold;
  }
  body::after {
    content: '';
    inset: auto 33% 7px;
    height: 5px;
    border-radius: 3px;
    background: white;
  }`;

/** Gives the page a phone's safe area. `insets` is `{top, bottom}`, in points. */
export async function emulateSafeArea(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
