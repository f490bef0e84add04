import { useEffect, useRef, useState } from 'react';

export function useSeen() {
  const view = useRef(null);
  const [isSeen, setSeen] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((sightings) => {
      if (sightings.some((each) => each.isIntersecting)) setSeen(true);
    });
    observer.observe(view.current);
    return () => observer.disconnect();
  }, []);

  return [view, isSeen];
}
