import { useState, type ReactNode } from 'react';
import { ChevronDownIcon, ChevronRightIcon } from './icons';
import { Column } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { TARGET, useColors } from './theme';

/** `reveal` opens it, for instance when it holds an error. It stays open until it is tapped. */
export function Fold({
  label,
  reveal = false,
  children,
}: {
  label: string;
  reveal?: boolean;
  children: ReactNode;
}): ReactNode {
  const [open, setOpen] = useState(reveal);
  const [revealed, setRevealed] = useState(reveal);
  if (reveal !== revealed) {
    setRevealed(reveal);
    if (reveal) setOpen(true);
  }
  const Chevron = open ? ChevronDownIcon : ChevronRightIcon;
  return (
    <Column gap={8}>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{ minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 }}
      >
        <Chevron size={18} color={useColors().accent} />
        <Text variant="label" tone="accent">
          {label}
        </Text>
      </Tappable>
      {open && <Column gap={16}>{children}</Column>}
    </Column>
  );
}
