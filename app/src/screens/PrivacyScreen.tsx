import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';

const TOPICS = [
  {
    title: 'About you',
    paragraphs: [
      'Your name, your email address and, if you set one, a scrambled form of your password.',
      'The classes you are in, the parts you picked and the markings you draw.',
      'For about a day, counts of sign-in codes and wrong join codes, to stop guessing.',
    ],
  },
  {
    title: 'About a class',
    paragraphs: [
      'Its name, join code and members, the PDFs that its instructor uploads, and their setup.',
      'During a live session, whether each device is connected and ready.',
    ],
  },
  {
    title: 'Who can see it',
    paragraphs: [
      'Your instructor sees your name, your parts and whether your device is ready. They never see your email address or your markings.',
      'Other students see nothing about you. They see only the markings that the instructor shares.',
      'The people who run Tactus for your school can reach its servers: a Google Firebase project, a file server and a mail server.',
    ],
  },
  {
    title: 'On this device',
    paragraphs: [
      'Your sign-in, your classes, your saved parts and markings, and where you stopped in practice.',
      "Signing out removes them. Markings that haven't synced stay, hidden from other people, until you sign in here again.",
    ],
  },
  {
    title: 'What it never collects',
    paragraphs: [
      "Tactus has no ads or analytics. It doesn't use your microphone, camera, contacts or location.",
    ],
  },
  {
    title: 'Deleting it',
    paragraphs: [
      'Leaving a class deletes your picks and markings in it.',
      'Delete account, on the Account tab, deletes everything of yours, including the classes that you teach.',
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="What Tactus stores">
      {TOPICS.map(({ title, paragraphs }) => (
        <Card key={title}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
