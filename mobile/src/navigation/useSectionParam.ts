import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import type { PillOption } from '@/components/SegmentedPills';

type SectionParam<Section> = {
  section: Section;
  selectSection: (section: Section) => void;
  /** Pass it to the Screen, so that each section starts scrolled to its top. */
  scrollRef: RefObject<ScrollView | null>;
};

/** Keeps a tab's section in its `?section=` parameter. The first of `sections` is the default. */
export function useSectionParam<Section extends string>(
  sections: readonly [PillOption<Section>, ...PillOption<Section>[]],
): SectionParam<Section> {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = (sections.find(({ value }) => value === params.section) ?? sections[0]).value;
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [section]);

  return { section, selectSection: (value) => router.setParams({ section: value }), scrollRef };
}
