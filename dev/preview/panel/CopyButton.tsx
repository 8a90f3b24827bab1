import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

interface CopyButtonProps {
  text: string;
  className: string;
}

export function CopyButton({ text, className }: CopyButtonProps) {
  const [isCopied, setIsCopied] = useState(false);
  const StatusIcon = isCopied ? Check : Copy;

  function copyText() {
    navigator.clipboard.writeText(text).then(
      () => setIsCopied(true),
      () => window.prompt('Copy this text:', text),
    );
  }

  return (
    <button
      className={`copy-button ${className}`}
      aria-label={`Copy ${text}`}
      onClick={copyText}
      onBlur={() => setIsCopied(false)}
    >
      {text}
      <StatusIcon size={14} color="currentColor" />
    </button>
  );
}
