import { Fragment, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { BottomEdgeContext, useBottomRoom } from './bottom-room';
import { cx } from './cx';
import { Header, type HeaderProps } from './header';
import { AboveKeyboard, FieldScrollView, RideKeyboard } from './keyboard';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps extends HeaderProps {
  /** Sits in the gradient, under the title. */
  headerContent?: ReactNode;
  /** Replaces the whole header. Null leaves none. */
  header?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Makes room for the keyboard. */
  form?: boolean;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  contentClassName?: string;
}

function Scroller({ form, onRefresh, contentClassName, children }: ScreenProps): ReactNode {
  const Scroll = form ? FieldScrollView : ScrollView;
  return (
    <Scroll
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomRoom() }}
    >
      <View className={cx('grow', contentClassName ?? 'gap-4 px-4 pt-4')}>{children}</View>
    </Scroll>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      className="gap-2 border-t border-line bg-card px-4 pt-3"
      style={{ paddingBottom: useBottomRoom() - 4 }}
    >
      {children}
    </View>
  );
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, subtitle, actions, tab, header, footer, scroll = true } = props;
  const Frame = props.form && !scroll ? AboveKeyboard : Fragment;
  const FooterFrame = props.form && scroll ? RideKeyboard : Fragment;
  const edge = tab ? 'tabBar' : 'homeBar';
  return (
    <View className="flex-1 bg-page">
      <Frame>
        {header === undefined ? (
          <Header title={title} subtitle={subtitle} actions={actions} tab={tab}>
            {props.headerContent}
          </Header>
        ) : (
          header
        )}
        <BottomEdgeContext value={footer ? 'footer' : edge}>
          {scroll ? (
            <Scroller {...props} />
          ) : (
            <View className={cx('flex-1', props.contentClassName)}>{props.children}</View>
          )}
        </BottomEdgeContext>
        <BottomEdgeContext value={edge}>
          <FooterFrame>{footer ? <Footer>{footer}</Footer> : null}</FooterFrame>
        </BottomEdgeContext>
      </Frame>
    </View>
  );
}
