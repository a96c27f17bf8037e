import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { ScrollToViewContext } from './useScrollToView';

interface ScrollTargetProps extends ViewProps {
  /** `focus` scrolls to the view. Given `field.ref`, react-hook-form calls it for the first invalid field. */
  ref: Ref<{ focus: () => void }>;
}

/** A view that the enclosing `StackScreen` or `Sheet` can scroll to. */
export function ScrollTarget({ ref, ...viewProps }: ScrollTargetProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView?.(viewRef.current) }), [scrollToView]);
  return <View ref={viewRef} collapsable={false} {...viewProps} />;
}
