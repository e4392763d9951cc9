-- Deferrable, so that one statement can move an account from one membership to another.
ALTER TABLE "memberships" ADD CONSTRAINT "one_membership_a_tour" UNIQUE ("userId", "tourId") DEFERRABLE;
