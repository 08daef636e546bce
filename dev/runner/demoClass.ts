import { addPiece, createClass, enrollStudent, populatePiece } from '../client/classes';
import { signUpUser, type Login, type UserClient } from '../client/users';
import { CHORALE, MORNING_MARCH } from '../music/catalog';
import type { StackConfig } from '../stack/config';

const PASSWORD = 'demo-password';

const INSTRUCTOR: Login = {
  displayName: 'Demo instructor',
  email: 'instructor@tactus.test',
  password: PASSWORD,
};

const STUDENTS = ['Flute', 'Trumpet 1', 'Clarinet 1'].map((instrument, index) => ({
  displayName: `Demo student ${index + 1}`,
  email: `student${index + 1}@tactus.test`,
  password: PASSWORD,
  instrument,
}));

/** Creates the demo accounts and their class through the production functions. */
export async function seedDemoClass(stack: StackConfig): Promise<void> {
  const users: UserClient[] = [];
  try {
    const instructor = await signUpUser(stack, INSTRUCTOR);
    users.push(instructor);
    const demoClass = await createClass(instructor, 'Concert Band');
    const march = await populatePiece(instructor, demoClass, MORNING_MARCH);
    await addPiece(instructor, demoClass.classId, CHORALE);
    for (const { instrument, ...login } of STUDENTS) {
      const student = await signUpUser(stack, login);
      users.push(student);
      await enrollStudent(student, { ...demoClass, ...march }, instrument);
    }
  } finally {
    await Promise.all(users.map((user) => user.close()));
  }
}

export function formatDemoLogins(): string {
  return [
    `Test logins, each with the password ${PASSWORD}`,
    `  ${INSTRUCTOR.email}  ${INSTRUCTOR.displayName}`,
    ...STUDENTS.map(({ email, displayName, instrument }) => `  ${email}    ${displayName} (${instrument})`),
  ].join('\n');
}
