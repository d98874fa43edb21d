/** The words with which people ask for a quiz, an example, more depth or a simpler explanation. */
const REQUEST_WORDS = new Set(
  `a about again an and another any are ask basic bit can case check child clue complicated
  concept concrete confused confusing could deep deeper depth detail details didn't didnt dive
  do don't dont down dumb easier easy elaborate eli5 english even ex example examples expand
  explain five follow for further get give go going got hard how huh i i'm idea idk im in
  instance into is it just keep kid know knowledge language layman layman's lesson let's life
  like little lost make me mean more my new no not now numbers of ok okay old on one over plain
  please pls practice put question questions quiz real really rephrase say see show simple
  simpler simplify simply so some sorry still sure take tell terms test that that's thats the
  them these this through to too topic try understand understanding use walk want was way what
  with words worked world would year you`.split(/\s+/),
);

/** Returns "bonds" for "quiz me on bonds", and an empty string for "quiz me on that". */
export function extractRequestSubject(text: string): string {
  const words =
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[a-z0-9][a-z0-9&/']*/g) ?? [];
  return words.filter((word) => !REQUEST_WORDS.has(word) && word !== '5').join(' ');
}
