import type { ComponentProps, ReactNode, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Frame, useBottomInset, useColumn, usePullToRefresh, type FrameProps } from './Frame';

interface Props extends FrameProps {
  onRefresh?: () => Promise<unknown>;
  /** False lets the children fill the screen and scroll by themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen(props: Props): ReactNode {
  return <Page {...props} look="screen" />;
}

/** Inset groups and forms, on grey. */
export function SettingsScreen(props: Props): ReactNode {
  return <Page {...props} look="grouped" />;
}

/** One thing and its state. Without a title, its buttons float over the hero. */
export function HeroScreen(props: Props): ReactNode {
  return <Page {...props} look="result" floating={!props.title && props.scroll !== false} />;
}

function Page({
  onRefresh,
  scroll = true,
  scrollRef,
  children,
  ...frame
}: Props & ComponentProps<typeof Frame>): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh);
  const inset = useBottomInset();
  const content = [
    useColumn(frame.wide),
    styles.content,
    {
      paddingTop: frame.floating ? space.xl : space.xs,
      paddingBottom: (frame.footer ? 0 : inset) + (scroll ? space.xl : space.md),
    },
  ];
  return (
    <Frame {...frame}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // A page of text alone has nothing else that a keyboard could scroll it from.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[content, styles.fixed]}>{children}</View>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg },
  fixed: { flexShrink: 1, flexBasis: 0, gap: space.md },
});
