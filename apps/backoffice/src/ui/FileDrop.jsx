import { Text, UnstyledButton } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import { useDropzone } from 'react-dropzone';
import { useIsOnline } from '../session';
import { Icon } from './Drawing';
import classes from './FileDrop.module.css';

/** `onFiles` gets whatever was dropped or chosen. `accept` only narrows the file chooser. */
export function FileDrop({
  label,
  hint,
  icon = mdiTrayArrowUp,
  accept,
  multiple = false,
  isBusy,
  onFiles,
  ...props
}) {
  const disabled = !useIsOnline() || isBusy;
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    multiple,
    disabled,
    noClick: true,
    noKeyboard: true,
    onDrop: (taken, surplus) => onFiles([...taken, ...surplus.map(({ file }) => file)]),
  });
  return (
    <div {...getRootProps(props)}>
      <input {...getInputProps({ accept, hidden: true, style: { display: 'none' } })} />
      <UnstyledButton
        className={classes.drop}
        mod={{ over: isDragActive }}
        disabled={disabled}
        onClick={open}
      >
        <Icon path={icon} size={28} />
        <Text span fw={600}>
          {label}
        </Text>
        <Text span size="sm" c="mute">
          {hint}
        </Text>
      </UnstyledButton>
    </div>
  );
}
