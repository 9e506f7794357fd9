/**
 * A browser follows a touch with a click on whatever is then under the finger,
 * which would dismiss a sheet that the touch opened. A phone sends none.
 */
export function suppressPictureClicks(): void {
  document.addEventListener('touchend', (event) => {
    const { target } = event;
    const isOnPicture =
      target instanceof Element &&
      target.closest('[role="img"]') &&
      !target.closest('[tabindex="0"]');
    if (isOnPicture && event.cancelable) {
      event.preventDefault();
    }
  });
}
