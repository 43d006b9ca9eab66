import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  type ASTNode,
  hasParents,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { Divider } from 'react-native-paper';

import { MarkdownCallout } from './MarkdownCallout';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownList } from './MarkdownList';
import { MarkdownTable } from './MarkdownTable';
import { PhoneNumberText } from './PhoneNumberText';
import { fontFamilies, radii, spacing, type TextVariant } from '../../theme';
import { parseLinkTarget } from '../../utils/links';
import { AppText, SurfaceCard } from '../common';

/** The text variant for each type of parent node. Other types use `body`. */
const TEXT_VARIANTS: Record<string, TextVariant> = {
  heading1: 'title',
  heading2: 'header',
  heading3: 'lead',
  heading4: 'rowTitle',
  heading5: 'rowTitle',
  heading6: 'rowTitle',
  th: 'detailStrong',
};

function createViewRule(styleName: 'blocks' | 'majorHeading' | 'minorHeading'): RenderFunction {
  return function renderView({ key }, children) {
    return (
      <View key={key} style={styles[styleName]}>
        {children}
      </View>
    );
  };
}

/** A plain `Text` inherits the size and colour of its text group. */
function createSpanRule(styleName: 'strong' | 'emphasis' | 'strikethrough'): RenderFunction {
  return function renderSpan({ key }, children) {
    return (
      <Text key={key} style={styles[styleName]}>
        {children}
      </Text>
    );
  };
}

function renderTextGroup(
  { key }: ASTNode,
  children: ReactNode[],
  [parent]: ASTNode[],
): ReactElement {
  const parentType = parent?.type ?? 'body';
  return (
    <AppText
      key={key}
      variant={TEXT_VARIANTS[parentType]}
      tone={parentType === 'th' ? 'secondary' : 'default'}
      role={parentType.startsWith('heading') ? 'heading' : undefined}
    >
      {children}
    </AppText>
  );
}

function renderText(
  { key, content }: ASTNode,
  _children: ReactNode[],
  parents: ASTNode[],
): ReactNode {
  return hasParents(parents, 'link') ? content : <PhoneNumberText key={key} text={content} />;
}

function renderList(node: ASTNode, items: ReactNode[], parents: ASTNode[]): ReactElement {
  return (
    <MarkdownList
      key={node.key}
      items={items}
      firstNumber={node.type === 'ordered_list' ? Number(node.attributes.start ?? 1) : undefined}
      isNested={hasParents(parents, 'list_item')}
    />
  );
}

function renderCodeBlock({ key, content }: ASTNode): ReactElement {
  return (
    <SurfaceCard key={key} style={styles.codeBlock}>
      <AppText>
        <PhoneNumberText text={content.trimEnd()} />
      </AppText>
    </SurfaceCard>
  );
}

/** The rules for sections and rows return their children, so `sections` holds rows of cells. */
function renderTable({ key }: ASTNode, sections: ReactNode[]): ReactElement {
  const [headers = [], ...rows] = (sections as ReactNode[][][]).flat();
  return <MarkdownTable key={key} headers={headers} rows={rows} />;
}

function renderChildren(_node: ASTNode, children: ReactNode[]): ReactNode {
  return children;
}

export const RENDER_RULES: RenderRules = {
  body: createViewRule('blocks'),
  paragraph: createViewRule('blocks'),
  heading1: createViewRule('majorHeading'),
  heading2: createViewRule('majorHeading'),
  heading3: createViewRule('minorHeading'),
  heading4: createViewRule('minorHeading'),
  heading5: createViewRule('minorHeading'),
  heading6: createViewRule('minorHeading'),
  hr: ({ key }) => <Divider key={key} bold style={styles.divider} />,
  blockquote: ({ key }, children) => <MarkdownCallout key={key}>{children}</MarkdownCallout>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderChildren,
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  table: renderTable,
  thead: renderChildren,
  tbody: renderChildren,
  tr: renderChildren,
  th: renderChildren,
  td: renderChildren,
  textgroup: renderTextGroup,
  text: renderText,
  strong: createSpanRule('strong'),
  em: createSpanRule('emphasis'),
  s: createSpanRule('strikethrough'),
  code_inline: (node, children, parents) => (
    <Text key={node.key} style={styles.emphasis}>
      {renderText(node, children, parents)}
    </Text>
  ),
  link: ({ key, attributes }, children) => {
    const target = parseLinkTarget(attributes.href);
    if (!target) return <Fragment key={key}>{children}</Fragment>;
    return (
      <MarkdownLink key={key} target={target}>
        {children}
      </MarkdownLink>
    );
  },
  // An image has its own zoom button, so a link around it becomes a line below it.
  blocklink: ({ key, attributes }, children) => {
    const target = parseLinkTarget(attributes.href);
    return (
      <Fragment key={key}>
        {children}
        {target && (
          <AppText>
            <MarkdownLink target={target}>Open link</MarkdownLink>
          </AppText>
        )}
      </Fragment>
    );
  },
  image: ({ key, attributes }) => (
    <MarkdownImage key={key} reference={attributes.src} altText={attributes.alt} />
  ),
};

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  majorHeading: { marginTop: spacing.lg },
  minorHeading: { marginTop: spacing.sm },
  divider: { marginVertical: spacing.sm },
  codeBlock: { borderRadius: radii.note },
  strong: { fontFamily: fontFamilies.bold },
  // No italic face is bundled, and iOS does not synthesise one.
  emphasis: { fontFamily: fontFamilies.semiBold },
  strikethrough: { textDecorationLine: 'line-through' },
});
