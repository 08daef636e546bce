import type { ReactNode } from 'react';

import { AppText } from '../components/AppText';
import { BackButton } from '../components/BackButton';
import { HeroBar } from '../components/HeroScreen';

interface ClassHeroProps {
  name: string;
  action?: ReactNode;
  children: ReactNode;
}

export function ClassHero({ name, action, children }: ClassHeroProps) {
  return (
    <>
      <HeroBar>
        <BackButton color="onFill" />
        {action}
      </HeroBar>
      <AppText role="heading" variant="hero" color="onFill">
        {name}
      </AppText>
      {children}
    </>
  );
}
