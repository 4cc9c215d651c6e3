export const GLOSSARY_GROUPS = [
  'Basics',
  'Ichimoku lines',
  'Indicators',
  'Signs and score',
] as const;

export interface GlossaryEntry {
  group: (typeof GLOSSARY_GROUPS)[number];
  title: string;
  /** Other names of the term, which a search also finds. */
  aliases: readonly string[];
  subtitle: string;
  /** Defines every term that it uses, because a reader can open any entry first. */
  explanation: string;
  /** One string per paragraph. */
  calculation: readonly string[];
  /** Read by screen readers in place of the figure. */
  figureDescription: string;
}

export const GLOSSARY = {
  candles: {
    group: 'Basics',
    title: 'Candles',
    aliases: ['candlesticks', 'bars', 'OHLC', 'wicks'],
    subtitle: 'Four prices in one shape',
    explanation:
      'A candle, or bar, shows what price did during one stretch of time. Its body runs from the first price, the open, to the last, the close. The thin wicks reach to the high and the low. Green means price rose, and red that it fell.',
    calculation: [
      'The four prices come from the data source.',
      'The newest candle is still forming: it is drawn, but no line, score or signal uses it until it closes.',
    ],
    figureDescription: 'A rising and a falling candle, each with its open, high, low and close.',
  },
  timeframes: {
    group: 'Basics',
    title: 'Timeframes',
    aliases: ['time frames', 'intervals', '5M', '1H', '4H', '1D'],
    subtitle: 'How much time one candle covers',
    explanation:
      'One candle covers five minutes on 5M, an hour on 1H, four hours on 4H and a day on 1D. Short timeframes show every small move, and long ones the larger trend. Each is analysed on its own, so they can disagree.',
    calculation: [
      'Each timeframe holds up to 300 candles, and the analysis needs 78 closed ones. Daily candles are dated in UTC; all other times are local.',
    ],
    figureDescription: 'Four 1-hour candles combine into one 4-hour candle.',
  },
  volume: {
    group: 'Basics',
    title: 'Volume',
    aliases: [],
    subtitle: 'How much was traded',
    explanation:
      'The bar under each candle shows how much was traded during it. A tall bar means a lot of trading was behind the move, and a short one that the market was quiet.',
    calculation: [
      'The number of coins or shares traded during the candle, on the chart’s data source only. Volume is not part of the score.',
    ],
    figureDescription: 'Volume bars under candles. The tallest bar is under the largest move.',
  },
  tenkan: {
    group: 'Ichimoku lines',
    title: 'Tenkan',
    aliases: ['Tenkan-sen', 'conversion line'],
    subtitle: 'The fast line',
    explanation:
      'Tenkan is the blue line. It runs through the middle of the range that price covered in the last 9 candles, so it follows price closely and is the first line to turn.',
    calculation: ['(Highest high + lowest low) ÷ 2, over the last 9 closed candles.'],
    figureDescription: 'Tenkan lies halfway between the high and the low of the last 9 candles.',
  },
  kijun: {
    group: 'Ichimoku lines',
    title: 'Kijun',
    aliases: ['Kijun-sen', 'base line', 'baseline', 'price vs Kijun'],
    subtitle: 'The slow line',
    explanation:
      'Kijun is the orange line. It runs through the middle of the range that price covered in the last 26 candles. A close above it is in the upper half of that range, a sign of strength. A close below it is a sign of weakness.',
    calculation: [
      '(Highest high + lowest low) ÷ 2, over the last 26 closed candles.',
      '“Price vs Kijun” is the distance from Kijun to the last close, as a percentage of Kijun.',
    ],
    figureDescription: 'Kijun lies halfway between the high and the low of the last 26 candles.',
  },
  cloud: {
    group: 'Ichimoku lines',
    title: 'Cloud',
    aliases: ['Kumo', 'Senkou Span A', 'Senkou Span B', 'leading spans', 'twist'],
    subtitle: 'The band that shows the trend',
    explanation:
      'The cloud is the shaded band of Ichimoku, a Japanese charting method. It marks where price traded earlier. Above it the trend is up, below it down, and inside it unclear. A green, bullish cloud comes from rising prices, and a red, bearish one from falling prices.',
    calculation: [
      'Span A = (Tenkan + Kijun) ÷ 2.',
      'Span B = (highest high + lowest low) ÷ 2, over the last 52 closed candles.',
      'The cloud lies between them, and is green where Span A is at or above Span B. A close on an edge counts as inside.',
      'Both spans are drawn 26 bars ahead. TradingView draws them one bar earlier.',
    ],
    figureDescription: 'Price rises from below a red cloud to above it. The cloud ahead is green.',
  },
  laggingLine: {
    group: 'Ichimoku lines',
    title: 'Lagging line',
    aliases: ['Chikou', 'lagging span'],
    subtitle: 'Price now against price then',
    explanation:
      'The grey lagging line is the closing price, drawn 26 candles back. When its end is above the candle there, price is higher than it was 26 candles ago. When it is below, price is lower.',
    calculation: [
      'Each close is drawn 26 bars earlier. The structure compares the last close with the close 26 bars before it.',
    ],
    figureDescription: 'The last close, moved 26 candles back, lies above the price of that time.',
  },
  rsi: {
    group: 'Indicators',
    title: 'RSI',
    aliases: ['Relative Strength Index', 'overbought', 'oversold'],
    subtitle: 'Recent gains against recent losses',
    explanation:
      'The Relative Strength Index weighs recent gains against recent losses, from 0 to 100. At 70 or more, price has risen fast and is called overbought. At 30 or less, it has fallen fast and is called oversold. A strong trend can stay in either zone for a long time.',
    calculation: [
      '100 × average gain ÷ (average gain + average loss), from close to close over 14 candles. It is 50 when price has not moved.',
      'The averages use Wilder’s smoothing: each new candle counts for 1/14.',
    ],
    figureDescription: 'The RSI line moves above 70, overbought, and then below 30, oversold.',
  },
  atr: {
    group: 'Indicators',
    title: 'ATR',
    aliases: ['Average True Range', 'volatility'],
    subtitle: 'How far price moves in one candle',
    explanation:
      'The Average True Range is how far price typically travels during one candle. It measures volatility and says nothing about direction. As a percentage of price, it lets you compare one instrument with another.',
    calculation: [
      'A candle’s true range runs from its low to its high, widened to include the previous close. ATR averages it over 14 candles with Wilder’s smoothing.',
      'ATR % = ATR ÷ last close × 100.',
    ],
    figureDescription: 'Short candles give a low ATR, and tall candles a high one.',
  },
  cross: {
    group: 'Signs and score',
    title: 'Cross',
    aliases: ['last cross', 'TK cross', 'crossover', 'gap'],
    subtitle: 'The fast line passes the slow one',
    explanation:
      'Tenkan, the fast blue line, marks the middle of the last 9 candles, and Kijun, the slow orange line, the middle of the last 26. When Tenkan crosses above Kijun, recent prices have overtaken older ones: a bullish cross. Crossing below is bearish. The gap is how far apart the lines are.',
    calculation: [
      'A cross is the first candle on which Tenkan is on the other side of Kijun; a touch that turns back does not count. The search covers the last 100 candles.',
      'Gap = (Tenkan − Kijun) ÷ Kijun × 100, at the last closed candle.',
    ],
    figureDescription: 'Tenkan crosses above Kijun, a bullish cross, then below, a bearish cross.',
  },
  momentum: {
    group: 'Signs and score',
    title: 'Momentum',
    aliases: ['strengthening', 'weakening'],
    subtitle: 'Whether a move is speeding up or slowing',
    explanation:
      'Momentum follows the gap between two lines that track price: the fast Tenkan and the slow Kijun. It strengthens when Tenkan gains on Kijun, as a rise speeds up or a fall slows. It weakens when Tenkan loses ground, as a rise slows or a fall speeds up.',
    calculation: [
      'Tenkan − Kijun at the last closed candle, compared with the same value 3 candles earlier. Higher is strengthening, lower is weakening, and unchanged is flat.',
    ],
    figureDescription:
      'Momentum strengthens as Tenkan pulls away above Kijun, and weakens as it falls back.',
  },
  structure: {
    group: 'Signs and score',
    title: 'Structure',
    aliases: ['bullish', 'bearish', 'forming'],
    subtitle: 'Whether three signs of a trend agree',
    explanation:
      'The structure is bullish, or pointing up, when three signs agree: price closed above the shaded cloud, the fast Tenkan line is above the slow Kijun line, and the lagging line shows price higher than 26 candles ago. With all three reversed it is bearish. With two of three, a structure is forming.',
    calculation: [
      'Bullish needs the last close above both edges of the cloud, Tenkan above Kijun, and the last close above the close 26 bars earlier. Bearish needs all three below. Equal values count for neither side.',
    ],
    figureDescription:
      'A bullish structure: price above the cloud, Tenkan above Kijun, and the lagging line above price.',
  },
  divergence: {
    group: 'Signs and score',
    title: 'Divergence',
    aliases: ['RSI divergence', 'pivots', 'swings'],
    subtitle: 'Price and RSI disagree',
    explanation:
      'RSI measures the force behind a move, from 0 to 100. When price makes a lower low but RSI makes a higher one, the fall had less force the second time: a bullish divergence. A higher high in price with a lower one in RSI is bearish. A trend can carry on after either.',
    calculation: [
      'A swing low is a low below the 3 candles before it and not above the 3 after it, so it is confirmed 3 candles later. Swing highs mirror this.',
      'The last two of each within 40 candles are compared with RSI on the same candles. If both kinds diverge, the later one is shown.',
    ],
    figureDescription: 'Price makes a lower low while RSI makes a higher low.',
  },
  score: {
    group: 'Signs and score',
    title: 'Score',
    aliases: ['points', 'rating'],
    subtitle: 'Five signs in one number',
    explanation:
      'The score sums up five signs from the chart in one number from 0 to 100. It starts at 50. Each sign that points up adds to it, and each one that points down takes away. It describes the chart as it is; it is not a forecast.',
    calculation: [
      '50, plus these terms, rounded to a whole number:',
      '±15 for a close above or below the cloud',
      '±10 for Tenkan above or below Kijun',
      '±10 for a close above or below Kijun',
      '±10 at most for RSI: (RSI − 50) ÷ 5',
      '±5 for a bullish or bearish divergence',
      'Equal values and a close inside the cloud add 0.',
    ],
    figureDescription:
      'On a scale from 0 to 100, four signs move a score up from 50, and one moves it back.',
  },
} as const satisfies Record<string, GlossaryEntry>;

export type TermId = keyof typeof GLOSSARY;

export const TERM_IDS = Object.keys(GLOSSARY) as TermId[];
