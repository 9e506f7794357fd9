import { useSyncExternalStore } from 'react';
import type { ComponentProps, JSX } from 'react';

const BORDER_WIDTH = 8;
/** The padding of `main` in panel.css. */
const PAGE_PADDING = 20;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

type PhoneFrameProps = ComponentProps<'iframe'> & {
  width: number;
  height: number;
};

/** An iframe of the given size, scaled down to the window's height. */
export function PhoneFrame(props: PhoneFrameProps): JSX.Element {
  const windowHeight = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight,
  );
  const outerWidth = props.width + 2 * BORDER_WIDTH;
  const outerHeight = props.height + 2 * BORDER_WIDTH;
  const scale = Math.min(1, (windowHeight - 2 * PAGE_PADDING) / outerHeight);

  return (
    <figure style={{ width: outerWidth * scale, height: outerHeight * scale }}>
      <iframe
        title="Otolog"
        style={{ borderWidth: BORDER_WIDTH, transform: `scale(${scale})` }}
        {...props}
      />
    </figure>
  );
}
