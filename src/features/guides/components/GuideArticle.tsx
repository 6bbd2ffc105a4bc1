import { ScrollView, StyleSheet, View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { guides } from '@/assets/guides';
import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { getRelatedGuides, type Guide } from '@/domain/guide';
import { sizes, spacing } from '@/theme';

import { GuideLinksContext, useGuideLinks } from '../hooks/useGuideLinks';
import { MARKDOWN_RULES } from '../markdown/rules';
import { GuideSection } from './GuideSection';

export function GuideArticle({ guide }: { guide: Guide }) {
  const links = useGuideLinks();
  return (
    <ScrollView ref={links.scrollRef} testID="guide-article">
      <View ref={links.contentRef} style={styles.content}>
        <View style={styles.titleRow}>
          <IconCircle name={guide.icon} size={44} />
          <AppText
            role="heading"
            variant="heading"
            color="primary"
            style={styles.title}
          >
            {guide.title}
          </AppText>
        </View>
        <GuideLinksContext value={links}>
          <Markdown rules={MARKDOWN_RULES}>{guide.body}</Markdown>
        </GuideLinksContext>
        <View style={styles.closing}>
          <GuideSection
            title="Related guides"
            guides={getRelatedGuides(guides, guide)}
          />
          {guide.sources.length > 0 && (
            <AppText variant="caption" color="textMuted">
              Follows published guidance from: {guide.sources.join(', ')}.
            </AppText>
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  closing: { gap: spacing.lg, marginTop: spacing.md },
});
