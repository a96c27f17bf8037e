import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACING } from './theme';

type ScrollToView = (view: Pick<View, 'measureLayout'> | null) => void;

interface ViewScroller {
  /** For the view that wraps all the content of the scroll view. */
  contentRef: RefObject<View | null>;
  /** Scrolls `view` to the top, as far as the content allows. */
  scrollToView: ScrollToView;
}

export const ScrollToViewContext = createContext<ScrollToView | null>(null);

export function useScrollToView(scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>): ViewScroller {
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback<ScrollToView>(
    (view) => {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xl) }),
      );
    },
    [scrollViewRef],
  );

  return { contentRef, scrollToView };
}
