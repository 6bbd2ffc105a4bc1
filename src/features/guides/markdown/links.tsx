import { useContext, type PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getHeadingSlug, parseGuideLink } from '@/domain/guide';
import { colors, fonts, radius, spacing } from '@/theme';

import { GuideLinksContext } from '../hooks/useGuideLinks';

/** A heading is also the target of a `#slug` link. */
export function Heading({ text, level }: { text: string; level: 2 | 3 }) {
  const links = useContext(GuideLinksContext);
  return (
    <View
      ref={view => links?.registerHeading(getHeadingSlug(text), view)}
      style={styles.heading}
    >
      <AppText
        role="heading"
        variant={level === 2 ? 'subheading' : 'header'}
        color="primary"
      >
        {text}
      </AppText>
    </View>
  );
}

export function InlineLink({
  href,
  children,
}: PropsWithChildren<{ href: string }>) {
  const links = useContext(GuideLinksContext);
  return (
    <Text
      role="link"
      onPress={() => links?.openLink(href)}
      style={styles.inlineLink}
    >
      {children}
    </Text>
  );
}

/** A link that fills a paragraph, drawn as a full-size control. */
export function BlockLink({ href, text }: { href: string; text: string }) {
  const links = useContext(GuideLinksContext);
  const isInArticle = parseGuideLink(href)?.type === 'heading';
  return (
    <Touchable
      aria-label={text}
      onPress={() => links?.openLink(href)}
      style={styles.blockLink}
    >
      <AppText variant="section" style={styles.blockLinkText}>
        {text}
      </AppText>
      <Icon
        name={isInArticle ? 'arrow-down' : 'chevron-forward'}
        size={18}
        color="primary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  inlineLink: {
    color: colors.primary,
    fontFamily: fonts.semibold,
    textDecorationLine: 'underline',
  },
  blockLink: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    borderRadius: radius.control,
  },
  blockLinkText: { flex: 1 },
});
