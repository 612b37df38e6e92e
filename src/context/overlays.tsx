import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';
import {
  ConfirmSheet,
  type Confirmation,
} from '../components/overlays/ConfirmSheet';
import {MenuSheet, type Menu} from '../components/overlays/MenuSheet';
import {Toast, type ToastMessage} from '../components/overlays/Toast';
import {HiddenBehindOverlay} from '../components/overlays/Sheet';

type Overlays = {
  askToConfirm(confirmation: Confirmation): Promise<boolean>;
  /** Resolves to undefined when the sheet is dismissed. */
  chooseOption<Value>(menu: Menu<Value>): Promise<Value | undefined>;
  /** Closes the open sheet, if any, as a tap outside it does. */
  dismissSheet(): void;
  showToast(text: string, action?: ToastMessage['action']): void;
};

const OverlaysContext = createContext<Overlays | null>(null);

export function OverlaysProvider({children}: PropsWithChildren) {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const overlays = useMemo((): Overlays => {
    let dismissOpenSheet: (() => void) | undefined;

    function openSheet<Result>(
      dismissalResult: Result,
      renderSheet: (onResult: (result: Result) => void) => ReactNode,
    ) {
      Keyboard.dismiss();
      setToast(null);
      // The caller of a replaced sheet would otherwise wait forever.
      dismissOpenSheet?.();
      return new Promise<Result>(resolve => {
        function closeSheet(result: Result) {
          setSheet(null);
          resolve(result);
        }
        dismissOpenSheet = () => closeSheet(dismissalResult);
        setSheet(renderSheet(closeSheet));
      });
    }
    return {
      askToConfirm: confirmation =>
        openSheet<boolean>(false, onResult => (
          <ConfirmSheet {...confirmation} onResult={onResult} />
        )),
      chooseOption: <Value,>(menu: Menu<Value>) =>
        openSheet<Value | undefined>(undefined, onResult => (
          <MenuSheet {...menu} onResult={onResult} />
        )),
      dismissSheet: () => dismissOpenSheet?.(),
      showToast: (text, action) => setToast({text, action}),
    };
  }, []);

  return (
    <OverlaysContext value={overlays}>
      <HiddenBehindOverlay isHidden={sheet !== null}>
        {children}
      </HiddenBehindOverlay>
      {sheet}
      {toast && (
        <Toast key={toast.text} {...toast} onDismiss={() => setToast(null)} />
      )}
    </OverlaysContext>
  );
}

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) {
    throw new Error('useOverlays requires an OverlaysProvider ancestor');
  }
  return overlays;
}
