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
  showToast(text: string, action?: ToastMessage['action']): void;
};

const OverlaysContext = createContext<Overlays | null>(null);

export function OverlaysProvider({children}: PropsWithChildren) {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const overlays = useMemo((): Overlays => {
    function openSheet<Result>(
      renderSheet: (onResult: (result: Result) => void) => ReactNode,
    ) {
      Keyboard.dismiss();
      setToast(null);
      return new Promise<Result>(resolve =>
        setSheet(
          renderSheet(result => {
            setSheet(null);
            resolve(result);
          }),
        ),
      );
    }
    return {
      askToConfirm: confirmation =>
        openSheet(onResult => (
          <ConfirmSheet {...confirmation} onResult={onResult} />
        )),
      chooseOption: menu =>
        openSheet(onResult => <MenuSheet {...menu} onResult={onResult} />),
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
