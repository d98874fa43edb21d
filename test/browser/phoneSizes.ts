export const PHONE_SIZES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  medium: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

export type PhoneSizeName = keyof typeof PHONE_SIZES;
