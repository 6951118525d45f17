// Checks Fairbell against a folder of real responses and reference tables.
import './census';
import './errors';
import './hazards';
import './outdoor';
import './pushes';
import './radar';
import './sky';
