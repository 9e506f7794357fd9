import { observer } from 'mobx-react-lite';
import { useProfileStore } from '../../hooks/storeHooks';
import { FilterChip } from '../inputs/FilterChip';
import { ProfileAvatar } from './ProfileAvatar';
import type { JSX } from 'react';

interface ProfileChipsProps {
  selectedId: string | undefined;
  onSelect: (profileId: string) => void;
}

/** One radio chip per profile. The parent lays them out. */
export const ProfileChips = observer(function ProfileChips({
  selectedId,
  onSelect,
}: ProfileChipsProps): JSX.Element {
  const { profiles } = useProfileStore();
  return (
    <>
      {profiles.map(({ id, name }, profileIndex) => (
        <FilterChip
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          text={name}
          isSelected={id === selectedId}
          leading={<ProfileAvatar name={name} profileIndex={profileIndex} />}
          onPress={() => onSelect(id)}
        />
      ))}
    </>
  );
});
