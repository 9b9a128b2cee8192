import { convertReviewToText } from './reviewText';

describe('convertReviewToText', () => {
  it.each([
    ['One<br>Two<BR /><br/>Three', 'One\nTwo\n\nThree'],
    ['<p>One</p><p>Two</p>', 'One\n\nTwo'],
    ['<div>One</div><div>Two</div>', 'One\nTwo'],
    ['One &amp; two\nThree&#8217;s&nbsp;end', 'One & two\nThree’s end'],
    ['<h1>Verdict</h1><blockquote>Good</blockquote>', 'Verdict\n\nGood'],
    ['<ul><li>Plot</li><li>Style</li></ul>', '• Plot\n• Style'],
    ['<a href="https://example.com">My blog</a><img src="a.png">', 'My blog'],
    ['<spoiler>She marries.</spoiler>', 'She marries.'],
    ['[b:Emma|6969|Emma|Jane Austen] by [author:Jane Austen|1265]', 'Emma by Jane Austen'],
    ['One<haml:newline/>Two', 'One\nTwo'],
    ['<p>example.com?id=1&region=uk</p>', 'example.com?id=1&region=uk'],
    ['[b:火の鳥 [Phoenix]|1|火の鳥 [Phoenix]|Osamu Tezuka]', '火の鳥 [Phoenix]'],
    ['&lt;b&gt; is a tag', '<b> is a tag'],
  ])('converts %j', (review, expectedText) => {
    expect(convertReviewToText(review)).toBe(expectedText);
  });

  it('converts a review with 5,000 unclosed tags', () => {
    expect(convertReviewToText(`Good${'<span>'.repeat(5000)}`)).toMatch(/^Good/);
  });

  it.each([
    'I <3 it',
    '<sigh> Too long',
    'If a<b and c>d',
    'Q&A',
    'Pen&notebook',
    '[a: first point]',
  ])('keeps the plain text %j', (review) => {
    expect(convertReviewToText(review)).toBe(review);
  });
});
