import {type Dispatch, type ReactNode, type SetStateAction, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {createRequiredContext} from '../../hooks/createRequiredContext';

const [SheetHostContext, useSetOpenSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('SheetHostContext');

/** Hides the screens from screen readers while `isSheetOpen`. `aria-modal` has no effect on a native View. */
export function useHideScreens(isSheetOpen: boolean): void {
  const setOpenSheetCount = useSetOpenSheetCount();
  useEffect(() => {
    if (!isSheetOpen) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isSheetOpen, setOpenSheetCount]);
}

/** Renders the sheets of `children` above them, inside the providers that surround this component. */
export function SheetHost({children}: {children: ReactNode}): React.JSX.Element {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetHostContext value={setOpenSheetCount}>
      <Portal.Host>
        {/* A collapsable View would reparent the native screens whenever aria-hidden changes. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({screens: {flex: 1}});
