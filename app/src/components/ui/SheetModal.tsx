import { createContext, type PropsWithChildren, use, useLayoutEffect, useState } from 'react';
import { Modal } from 'react-native';

interface ModalOptions {
  title?: string;
  onRequestClose?: () => void;
}

/** Sets the options of the modal that a `SheetSequence` owns. */
const SequenceContext = createContext<((options: ModalOptions) => void) | null>(null);

function TransparentModal({ title, ...props }: PropsWithChildren<ModalOptions>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      {...props}
    />
  );
}

/**
 * Keeps one modal open for sheets that replace one another. Exactly one must be mounted.
 * iOS can leave an unresponsive modal on screen when two modals open or close in one render.
 */
export function SheetSequence({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<ModalOptions>({});
  return (
    <TransparentModal {...options}>
      <SequenceContext value={setOptions}>{children}</SequenceContext>
    </TransparentModal>
  );
}

/** The modal of one sheet: its own, or that of the surrounding `SheetSequence`. */
export function SheetModal(props: PropsWithChildren<ModalOptions>) {
  const { title, onRequestClose, children } = props;
  const setSequenceOptions = use(SequenceContext);
  useLayoutEffect(() => {
    setSequenceOptions?.({ title, onRequestClose });
  }, [setSequenceOptions, title, onRequestClose]);

  if (!setSequenceOptions) return <TransparentModal {...props} />;
  // A picker that opens above this sheet needs its own modal.
  return <SequenceContext value={null}>{children}</SequenceContext>;
}
