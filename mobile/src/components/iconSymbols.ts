import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** An SF Symbol, and for Android either a Material Symbol or a 24 by 24 SVG path. */
export type IconSymbol = { ios: SFSymbol; material?: AndroidSymbol; path?: string };

const DISC = 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20z';
const SPARKLES =
  'M9 4l2.5 5.5L17 12l-5.5 2.5L9 20l-2.5-5.5L1 12l5.5-2.5zM19 1l1.25 2.75L23 5l-2.75 1.25L19 9l-1.25-2.75L15 5l2.75-1.25zM19 15l1.25 2.75L23 19l-2.75 1.25L19 23l-1.25-2.75L15 19l2.75-1.25z';

export const ICON_SYMBOLS = {
  // Navigation
  home: { ios: 'house', material: 'home' },
  pieChart: { ios: 'chart.pie', material: 'pie_chart' },
  research: { ios: 'waveform.and.magnifyingglass', material: 'query_stats' },
  people: { ios: 'person.2', material: 'group' },
  search: { ios: 'magnifyingglass', material: 'search' },
  settings: { ios: 'gearshape', material: 'settings' },
  chevronLeft: { ios: 'chevron.left', material: 'chevron_left' },
  chevronRight: { ios: 'chevron.right', material: 'chevron_right' },
  chevronUp: { ios: 'chevron.up', material: 'keyboard_arrow_up' },
  chevronDown: { ios: 'chevron.down', material: 'keyboard_arrow_down' },
  arrowUp: { ios: 'arrow.up', material: 'arrow_upward' },
  arrowDown: { ios: 'arrow.down', material: 'arrow_downward' },
  arrowRight: { ios: 'arrow.right', material: 'arrow_forward' },
  externalLink: { ios: 'arrow.up.right.square', material: 'open_in_new' },
  close: { ios: 'xmark', material: 'close' },
  more: { ios: 'ellipsis', material: 'more_horiz' },
  list: { ios: 'list.bullet', material: 'format_list_bulleted' },
  grid: { ios: 'square.grid.2x2', material: 'grid_view' },

  // Actions
  add: { ios: 'plus', material: 'add' },
  remove: { ios: 'minus', material: 'remove' },
  check: { ios: 'checkmark', material: 'check' },
  edit: { ios: 'pencil', material: 'edit' },
  compose: { ios: 'square.and.pencil', material: 'edit_square' },
  delete: { ios: 'trash', material: 'delete' },
  copy: { ios: 'doc.on.doc', material: 'content_copy' },
  share: { ios: 'square.and.arrow.up', material: 'share' },
  link: { ios: 'link', material: 'link' },
  import: { ios: 'arrow.up.doc', material: 'upload_file' },
  download: { ios: 'square.and.arrow.down', material: 'download' },
  refresh: { ios: 'arrow.clockwise', material: 'refresh' },
  undo: { ios: 'arrow.uturn.backward', material: 'undo' },
  sliders: { ios: 'slider.horizontal.3', material: 'tune' },
  swap: { ios: 'arrow.left.arrow.right', material: 'swap_horiz' },
  merge: { ios: 'arrow.triangle.merge', material: 'merge' },
  split: { ios: 'arrow.triangle.branch', material: 'call_split' },
  star: { ios: 'star', material: 'star' },

  // Status
  info: { ios: 'info.circle', material: 'info' },
  warning: { ios: 'exclamationmark.triangle', material: 'warning' },
  error: { ios: 'exclamationmark.circle', material: 'error' },
  checkCircle: { ios: 'checkmark.circle', material: 'check_circle' },
  offline: { ios: 'wifi.slash', material: 'wifi_off' },
  clock: { ios: 'clock', material: 'schedule' },
  history: { ios: 'clock.arrow.circlepath', material: 'history' },
  hourglass: { ios: 'hourglass', material: 'hourglass_empty' },
  calendar: { ios: 'calendar', material: 'calendar_today' },
  bolt: { ios: 'bolt', material: 'bolt' },
  flame: { ios: 'flame', material: 'local_fire_department' },

  // People and settings
  person: { ios: 'person', material: 'person' },
  personAdd: { ios: 'person.badge.plus', material: 'person_add' },
  lock: { ios: 'lock', material: 'lock' },
  globe: { ios: 'globe', material: 'public' },
  eye: { ios: 'eye', material: 'visibility' },
  eyeOff: { ios: 'eye.slash', material: 'visibility_off' },
  shield: { ios: 'checkmark.shield', material: 'verified_user' },
  bell: { ios: 'bell', material: 'notifications' },
  bellOff: { ios: 'bell.slash', material: 'notifications_off' },
  flag: { ios: 'flag', material: 'flag' },
  block: { ios: 'nosign', material: 'block' },
  signOut: { ios: 'rectangle.portrait.and.arrow.right', material: 'logout' },
  mail: { ios: 'envelope', material: 'mail' },
  phone: { ios: 'phone', material: 'call' },

  // Chat and lessons
  chat: { ios: 'bubble.left', material: 'chat_bubble' },
  chats: { ios: 'bubble.left.and.bubble.right', material: 'forum' },
  sources: { ios: 'cylinder.split.1x2', material: 'database' },
  thumbUp: { ios: 'hand.thumbsup', material: 'thumb_up' },
  lightbulb: { ios: 'lightbulb', material: 'lightbulb' },
  book: { ios: 'book', material: 'menu_book' },
  glossary: { ios: 'character.book.closed', material: 'dictionary' },
  education: { ios: 'graduationcap', material: 'school' },
  quiz: { ios: 'questionmark.bubble', material: 'quiz' },
  checklist: { ios: 'checklist', material: 'checklist' },
  trophy: { ios: 'trophy', material: 'trophy' },
  brain: { ios: 'brain.head.profile', material: 'psychology' },
  calculator: { ios: 'plus.forwardslash.minus', material: 'calculate' },
  document: { ios: 'doc.text', material: 'description' },
  news: { ios: 'newspaper', material: 'newspaper' },
  compass: { ios: 'safari', material: 'explore' },

  // Finance
  trendUp: { ios: 'chart.line.uptrend.xyaxis', material: 'trending_up' },
  trendDown: { ios: 'chart.line.downtrend.xyaxis', material: 'trending_down' },
  lineChart: { ios: 'chart.xyaxis.line', material: 'show_chart' },
  barChart: { ios: 'chart.bar', material: 'bar_chart' },
  analysis: { ios: 'waveform.path.ecg.rectangle', material: 'monitor_heart' },
  gauge: { ios: 'speedometer', material: 'speed' },
  cash: { ios: 'banknote', material: 'payments' },
  percent: { ios: 'percent', material: 'percent' },
  creditCard: { ios: 'creditcard', material: 'credit_card' },
  wallet: { ios: 'wallet.pass', material: 'account_balance_wallet' },
  savings: { ios: 'dollarsign.square', material: 'savings' },
  bank: { ios: 'building.columns', material: 'account_balance' },
  company: { ios: 'building.2', material: 'apartment' },
  briefcase: { ios: 'briefcase', material: 'work' },
  receipt: { ios: 'doc.plaintext', material: 'receipt_long' },
  balance: { ios: 'scalemass', material: 'balance' },
  target: { ios: 'target', material: 'target' },
  layers: { ios: 'square.3.layers.3d', material: 'layers' },
  retirement: { ios: 'beach.umbrella', material: 'beach_access' },
  umbrella: { ios: 'umbrella', material: 'umbrella' },
  health: { ios: 'cross.case', material: 'medical_services' },
  gift: { ios: 'gift', material: 'redeem' },
  cart: { ios: 'cart', material: 'shopping_cart' },
  car: { ios: 'car', material: 'directions_car' },
  tag: { ios: 'tag', material: 'sell' },
  leaf: { ios: 'leaf', material: 'eco' },
  repeat: { ios: 'repeat', material: 'repeat' },
  diamond: { ios: 'diamond', material: 'diamond' },

  // The Material Symbols font has no filled shapes, so these are drawn.
  coach: { ios: 'sparkles', path: SPARKLES },
  coachOutline: {
    ios: 'sparkles',
    path: `${SPARKLES}M9 8.8L8 11l-2.2 1L8 13l1 2.2 1-2.2 2.2-1L10 11z`,
  },
  homeFilled: { ios: 'house.fill', path: 'M4 21V9l8-6 8 6v12h-6v-7h-4v7z' },
  pieChartFilled: {
    ios: 'chart.pie.fill',
    path: 'M11 2a10.05 10.05 0 0 0 0 20zM13 2a10 10 0 0 1 9 9h-9zM13 13h9a10 10 0 0 1-9 9z',
  },
  peopleFilled: {
    ios: 'person.2.fill',
    path: 'M9 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM1 20v-3c0-2.6 5-4 8-4s8 1.4 8 4v3zM13.7 4.2a4 4 0 1 1 0 7.6 6 6 0 0 0 0-7.6zM16.7 13.1c2.7.4 6.3 1.7 6.3 3.9v3h-4v-3c0-1.7-.9-2.9-2.3-3.9z',
  },
  starFilled: {
    ios: 'star.fill',
    path: 'M12 2l2.9 6.6 7.1.6-5.4 4.8 1.6 7-6.2-3.7L5.8 21l1.6-7L2 9.2l7.1-.6z',
  },
  checkCircleFilled: {
    ios: 'checkmark.circle.fill',
    path: `${DISC}M10.6 16.4l6.8-6.8L16 8.2l-5.4 5.4L8 11l-1.4 1.4z`,
  },
  closeCircleFilled: {
    ios: 'xmark.circle.fill',
    path: `${DISC}M8.9 7.5L7.5 8.9l3.1 3.1-3.1 3.1 1.4 1.4 3.1-3.1 3.1 3.1 1.4-1.4-3.1-3.1 3.1-3.1-1.4-1.4-3.1 3.1z`,
  },
  stop: {
    ios: 'stop.fill',
    path: 'M8 6h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2z',
  },
} as const satisfies Record<string, IconSymbol>;
