import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuardedPressable } from './GuardedPressable';
import { usePressGuard } from './PressGuard';
import { Text } from './Text';
import { createThemedStyles, MAX_READABLE_WIDTH, RADII, SPACING } from './theme';
import { UrgentBannerContext } from './UrgentBannerContext';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. iOS shows only one at a time. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const urgentBanner = use(UrgentBannerContext);
  const navigation = use(NavigationContext);
  usePressGuard();
  useEffect(() => Keyboard.dismiss(), []);
  // A tapped notification can open another screen, which the sheet must not cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          {
            paddingTop: insets.top + SPACING.large,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <GuardedPressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View aria-modal onAccessibilityEscape={onClose} style={styles.sheet}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SPACING.large },
            ]}
          >
            {urgentBanner}
            <View>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle !== undefined && <Text color="secondaryText">{subtitle}</Text>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: MAX_READABLE_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.large, paddingTop: SPACING.huge },
}));
