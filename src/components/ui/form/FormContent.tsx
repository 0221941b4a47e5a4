import { useFormikContext } from 'formik';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { InvalidFramesContext } from './InputFrame';

/** Keeps the title of the section in view above its first field. */
const ERROR_SCROLL_MARGIN = 72;

interface FormContentProps {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** A form's fields at the top of a scroll view. A refused submit scrolls to the first error. */
export function FormContent({ scrollRef, style, children }: FormContentProps): ReactElement {
  const form = useFormikContext();
  const contentRef = useRef<View>(null);
  const [invalidFrames] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (form.isSubmitting || !content || invalidFrames.size === 0) return;
    void Promise.all([...invalidFrames].map((frame) => measureTop(frame, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN) }),
    );
  }, [form.isSubmitting, form.submitCount, invalidFrames, scrollRef]);

  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <InvalidFramesContext value={invalidFrames}>{children}</InvalidFramesContext>
    </View>
  );
}
