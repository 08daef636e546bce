import type { Membership } from '@tactus/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import { ListCard } from '../components/Card';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { PendingState } from '../components/StateView';
import { TextField } from '../components/TextField';
import { useCallable } from '../data/callables';
import { useMembers } from '../data/memberships';
import { ActionRow } from './ActionRow';
import { searchMembers } from './textMatching';

const PAGE_SIZE = 25;

function MemberRow({ member, onRemove }: { member: Membership; onRemove: () => void }) {
  if (member.role === 'instructor') return <ListRow title={member.displayName} subtitle="Instructor (you)" />;
  return (
    <ListRow
      title={member.displayName}
      subtitle={member.instrument ?? 'No instrument yet'}
      action={
        <IconButton
          label={`Remove ${member.displayName}`}
          icon={UserMinus}
          color="muted"
          onPress={onRemove}
        />
      }
    />
  );
}

function RemoveMemberDialog({ member, onClose }: { member: Membership; onClose: () => void }) {
  const removeMember = useCallable('removeMember');
  return (
    <ConfirmDialog
      title={`Remove ${member.displayName}?`}
      message="They lose this class's music and their markings at once. To keep them from joining again, get a new join code in Class settings."
      confirmLabel="Remove member"
      onConfirm={() => removeMember({ classId: member.classId, userId: member.userId })}
      onClose={onClose}
    />
  );
}

/** Renders one page of rows at a time, so that a full class opens as quickly as a small one. */
export function MemberList({ members }: { members: Membership[] }) {
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const [memberToRemove, setMemberToRemove] = useState<Membership>();
  const matches = searchMembers(members, searchText);
  return (
    <>
      {(members.length > PAGE_SIZE || searchText !== '') && (
        <TextField
          label="Find a member"
          placeholder="Name or instrument"
          inputMode="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ListCard>
        {matches.slice(0, rowLimit).map((member) => (
          <MemberRow key={member.id} member={member} onRemove={() => setMemberToRemove(member)} />
        ))}
        {matches.length === 0 && (
          <ListRow title="No one matches" subtitle="Try another name or instrument." />
        )}
        {matches.length > rowLimit && (
          <ActionRow label="Show more" icon={ChevronDown} onPress={() => setRowLimit(rowLimit * 2)} />
        )}
      </ListCard>
      {memberToRemove && (
        <RemoveMemberDialog member={memberToRemove} onClose={() => setMemberToRemove(undefined)} />
      )}
    </>
  );
}

export function MemberSection({ classId }: { classId: string }) {
  const members = useMembers(classId);
  return (
    <Section title={members.data ? `Members · ${members.data.length}` : 'Members'}>
      {members.data ? <MemberList members={members.data} /> : <PendingState queries={[members]} />}
    </Section>
  );
}
