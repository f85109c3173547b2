import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import tailwindConfig from '@/tailwind.config';

import { FittedText } from './FittedText';
import { UnscaledText } from './UnscaledText';

const FONT_SCALE = 2;

function getClassLineHeight(element) {
  const [, sizeName] = /\btext-(\w+)/.exec(element.props.className);
  const [, lineHeight] = tailwindConfig.theme.fontSize[sizeName];
  return parseFloat(lineHeight);
}

describe('the frame of fitted text at 200% font scale', () => {
  beforeAll(() => Dimensions.set({ window: { width: 360, height: 780, scale: 3, fontScale: FONT_SCALE } }));

  it.each(['display', 'heading', 'title', 'strong', 'body', 'label', 'caption', 'tab'] as const)(
    'is 1 dp taller than the scaled line of the %s variant',
    (variant) => {
      render(<FittedText variant={variant}>₹2,400</FittedText>);

      const text = screen.getByText('₹2,400');
      expect(text).toHaveStyle({ minHeight: getClassLineHeight(text) * FONT_SCALE + 1 });
    },
  );

  it('is 1 dp taller than the line height in the style of unscaled text', () => {
    render(
      <UnscaledText adjustsFontSizeToFit style={{ lineHeight: 76 }}>
        1:05:00
      </UnscaledText>,
    );

    expect(screen.getByText('1:05:00')).toHaveStyle({ minHeight: 77 });
  });
});
