import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { guides } from '@/assets/guides';

import { DIAGRAMS } from '../diagrams';
import { MARKDOWN_RULES } from './rules';

function renderMarkdown(body: string): void {
  render(<Markdown rules={MARKDOWN_RULES}>{body}</Markdown>);
}

it('has a diagram for every image in the guides, and no other', () => {
  const names = guides.flatMap(guide =>
    Array.from(guide.body.matchAll(/!\[.+\]\((.+)\)/g), match => match[1]),
  );

  expect(names.sort()).toEqual(Object.keys(DIAGRAMS).sort());
});

it('labels a diagram with its caption', () => {
  renderMarkdown('![Above the wound](tourniquet)');

  expect(screen.getByRole('img', { name: 'Above the wound' })).toBeVisible();
});

it('does not load a network image', () => {
  renderMarkdown('![Photo](https://example.invalid/photo.png)');

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

it('does not hand an external link to the system', () => {
  renderMarkdown('See [more](https://example.invalid).');

  fireEvent.press(screen.getByRole('link', { name: 'more' }));

  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('numbers the steps of a list', () => {
  renderMarkdown('1. Cool\n2. Cover');

  expect(screen.getAllByTestId('guide-step')[1]).toHaveTextContent('2Cover');
});

it('joins a figure to its unit with a no-break space', () => {
  renderMarkdown('Push 5 cm');

  expect(
    screen.getByText('Push 5\u00a0cm', { normalizer: text => text }),
  ).toBeVisible();
});

it.each(guides)('leaves no markdown syntax on screen in $id', guide => {
  renderMarkdown(guide.body);

  expect(screen.queryAllByText(/[*#|[\]]/)).toHaveLength(0);
});
