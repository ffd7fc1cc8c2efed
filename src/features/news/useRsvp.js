import { useState } from 'react';

import { useSetRsvp } from './api';

/** The member's answer to `post`. While attending, a change of the count is saved at once. */
export function useRsvp(post) {
  const setRsvp = useSetRsvp(post.id);
  const [plannedCount, setPlannedCount] = useState(1);
  const answer = setRsvp.isPending ? setRsvp.variables : post.ownRsvp;
  const isAttending = answer?.status === 'attending';
  const attendeeCount = isAttending ? answer.attendeeCount : plannedCount;
  return {
    // A copy from the list lacks the member's answer, which a new one would overwrite unseen.
    isLoaded: post.ownRsvp !== undefined,
    status: answer?.status,
    attendeeCount,
    isSaving: setRsvp.isPending,
    setStatus: (status) => setRsvp.mutate({ status, attendeeCount }),
    setAttendeeCount(count) {
      setPlannedCount(count);
      if (isAttending) setRsvp.mutate({ status: 'attending', attendeeCount: count });
    },
  };
}
