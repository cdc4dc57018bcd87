import {
  type ComponentType,
  Fragment,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

interface ModalProps {
  ref: Ref<unknown>;
  onChange?: (index: number) => void;
  onDismiss?: () => void;
  containerComponent?: ComponentType<{ children: ReactNode }>;
  backdropComponent?: ComponentType;
  footerComponent?: ComponentType;
  children: ReactNode;
}

/** The library's own mock renders no footer or backdrop, and never calls `onDismiss`. */
function BottomSheetModal({
  ref,
  onChange,
  onDismiss,
  containerComponent: Container = Fragment,
  backdropComponent: Backdrop,
  footerComponent: Footer,
  children,
}: ModalProps): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsDismissed(false), dismiss: () => setIsDismissed(true) }));
  useEffect(() => {
    if (isDismissed) onDismiss?.();
    else onChange?.(0);
  }, [isDismissed, onChange, onDismiss]);

  if (isDismissed) return null;
  return (
    <Container>
      {Backdrop && <Backdrop />}
      {children}
      {Footer && <Footer />}
    </Container>
  );
}

const renderChildren = ({ children }: { children: ReactNode }): ReactNode => children;

export const bottomSheetMock = {
  __esModule: true,
  ...libraryMock,
  BottomSheetModal,
  BottomSheetBackdrop: renderChildren,
  BottomSheetFooter: renderChildren,
};
