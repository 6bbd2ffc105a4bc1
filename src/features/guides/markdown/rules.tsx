import { StyleSheet, Text, View } from 'react-native';
import {
  hasParents,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { AppText, type AppTextProps } from '@/components/AppText';
import { COMPACT_MAX_FONT_SCALE, fonts, spacing } from '@/theme';

import { Callout, DiagramCard, Table, TableCell, TableRow } from './blocks';
import { BlockLink, Heading, InlineLink } from './links';
import { Bullet, Prohibition, Step } from './listItems';

/** Becomes a no-break space, so that a figure stays on the line of its unit. */
const SPACE_BEFORE_UNIT_PATTERN =
  /(\d) (?=(?:cm|in|m|ft|kg|lb|mg|mL|L|gal|fl oz)\b)/g;

function getText(node: ASTNode): string {
  return node.type === 'text'
    ? node.content
    : node.children.map(getText).join('');
}

/** Returns the link of a `paragraph` that holds nothing else. */
function findOnlyLink(paragraph: ASTNode): ASTNode | undefined {
  const [first, ...rest] = paragraph.children.flatMap(group => group.children);
  return first?.type === 'link' && rest.length === 0 ? first : undefined;
}

function getTextProps(parents: ASTNode[]): AppTextProps {
  const maxFontSizeMultiplier = COMPACT_MAX_FONT_SCALE;
  if (hasParents(parents, 'th')) {
    return { variant: 'section', color: 'primary', maxFontSizeMultiplier };
  }
  if (hasParents(parents, 'td')) {
    return { variant: 'body', maxFontSizeMultiplier };
  }
  return { variant: hasParents(parents, 'blockquote') ? 'body' : 'guide' };
}

const renderStack: RenderFunction = (node, children) => (
  <View key={node.key} style={styles.stack}>
    {children}
  </View>
);

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.key}>{children}</TableCell>
);

const renderParagraph: RenderFunction = (node, children) => {
  const link = findOnlyLink(node);
  return link ? (
    <BlockLink
      key={node.key}
      href={link.attributes.href}
      text={getText(link)}
    />
  ) : (
    <View key={node.key}>{children}</View>
  );
};

const renderListItem: RenderFunction = (node, children, parents) => {
  if (hasParents(parents, 'ordered_list')) {
    return (
      <Step key={node.key} number={node.index + 1}>
        {children}
      </Step>
    );
  }
  const Item = getText(node).startsWith('Do not ') ? Prohibition : Bullet;
  return <Item key={node.key}>{children}</Item>;
};

/** Replaces the library's light styles, its network images and its external links. */
export const MARKDOWN_RULES: RenderRules = {
  body: renderStack,
  ordered_list: renderStack,
  bullet_list: renderStack,
  list_item: renderListItem,
  paragraph: renderParagraph,
  heading2: node => <Heading key={node.key} level={2} text={getText(node)} />,
  heading3: node => <Heading key={node.key} level={3} text={getText(node)} />,
  blockquote: (node, children) => (
    <Callout key={node.key} isCall={getText(node).startsWith('Call ')}>
      {children}
    </Callout>
  ),
  table: (node, children) => <Table key={node.key}>{children}</Table>,
  tr: (node, children, parents) => (
    <TableRow key={node.key} isHeader={hasParents(parents, 'thead')}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,
  image: node => (
    <DiagramCard
      key={node.key}
      name={node.attributes.src}
      caption={node.attributes.alt}
    />
  ),
  link: (node, children) => (
    <InlineLink key={node.key} href={node.attributes.href}>
      {children}
    </InlineLink>
  ),
  // A link around an image; the default rule would hand its address to the system.
  blocklink: renderStack,
  textgroup: (node, children, parents) => (
    <AppText key={node.key} {...getTextProps(parents)}>
      {children}
    </AppText>
  ),
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  text: node => node.content.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0'),
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  strong: { fontFamily: fonts.bold },
});
