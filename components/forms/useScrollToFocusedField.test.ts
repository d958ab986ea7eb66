import { renderHook } from '@testing-library/react-native';
import { useScrollToFocusedField } from './useScrollToFocusedField';

/** A scroll view with a 600-point viewport, scrolled to `scrollOffset`. */
function renderScrollView(scrollOffset = 0) {
  const scrollTo = jest.fn();
  const scrollViewRef = { current: { scrollTo } };
  const { result } = renderHook(() => useScrollToFocusedField(scrollViewRef));
  const { contentRef, trackField, scrollViewProps } = result.current;

  function resizeViewport(height: number) {
    scrollViewProps.onLayout({ nativeEvent: { layout: { height } } });
  }

  function focusField({ top, height }: { top: number; height: number }) {
    return trackField({ measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height) });
  }

  contentRef.current = {};
  resizeViewport(600);
  scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  return { scrollTo, resizeViewport, focusField };
}

it('does not scroll to a field that is already visible', () => {
  const { scrollTo, focusField } = renderScrollView();
  focusField({ top: 400, height: 100 });
  expect(scrollTo).not.toHaveBeenCalled();
});

it("reveals the field's bottom edge when the keyboard shrinks the viewport", () => {
  const { scrollTo, focusField, resizeViewport } = renderScrollView();
  focusField({ top: 400, height: 100 });
  resizeViewport(300);
  expect(scrollTo).toHaveBeenCalledWith({ y: 212, animated: false });
});

it('reveals the top edge of a field above the viewport', () => {
  const { scrollTo, focusField } = renderScrollView(900);
  focusField({ top: 400, height: 100 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 388, animated: false });
});

it('does not scroll to a field that is taller than the viewport', () => {
  const { scrollTo, focusField } = renderScrollView();
  focusField({ top: 400, height: 700 });
  expect(scrollTo).not.toHaveBeenCalled();
});

it('stops tracking a field once it has lost focus', () => {
  const { scrollTo, focusField, resizeViewport } = renderScrollView();
  const blurField = focusField({ top: 400, height: 100 });
  blurField();
  resizeViewport(300);
  expect(scrollTo).not.toHaveBeenCalled();
});
