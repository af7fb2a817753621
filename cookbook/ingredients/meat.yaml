# Poultry
chicken: { strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36016, gramsPerPiece: 1600, refusePercent: 32 }
whole-chicken: { plural: whole chickens, synonyms: [roasting chicken, broiler chicken], parent: chicken, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36016, gramsPerPiece: 1600, refusePercent: 32 }
chicken-breast: { plural: chicken breasts, synonyms: [chicken breast half, chicken breast fillet, chicken fillet, chicken breast meat], parent: chicken, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36017, gramsPerPiece: 225 }
bone-in-chicken-breast: { name: bone-in chicken breast, plural: bone-in chicken breasts, synonyms: [split chicken breast], parent: chicken-breast, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36029, gramsPerPiece: 350, refusePercent: 20 }
chicken-cutlet: { plural: chicken cutlets, synonyms: [chicken escalope, chicken schnitzel], parent: chicken-breast, substitutes: [turkey-cutlet], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36017, gramsPerPiece: 115 }
chicken-tender: { plural: chicken tenders, synonyms: [chicken tenderloin, chicken mini fillet, chicken strip], parent: chicken-breast, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36017, gramsPerPiece: 50 }
chicken-thigh: { plural: chicken thighs, synonyms: [chicken thigh meat], parent: chicken, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:05096, gramsPerPiece: 115 }
boneless-chicken-thigh: { plural: boneless chicken thighs, synonyms: [chicken thigh fillet], parent: chicken-thigh, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:05096, gramsPerPiece: 115 }
bone-in-chicken-thigh: { name: bone-in chicken thigh, plural: bone-in chicken thighs, synonyms: [chicken thigh cutlet], parent: chicken-thigh, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:05091, gramsPerPiece: 180, refusePercent: 15 }
chicken-drumstick: { plural: chicken drumsticks, synonyms: [drumstick], parent: chicken, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36022, gramsPerPiece: 125, refusePercent: 33 }
chicken-leg: { plural: chicken legs, synonyms: [chicken leg quarter, chicken Maryland], parent: chicken, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36002, gramsPerPiece: 320, refusePercent: 27 }
chicken-wing: { plural: chicken wings, synonyms: [wing, party wing, chicken wingette, chicken drumette], parent: chicken, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36023, gramsPerPiece: 90, refusePercent: 38 }
chicken-liver: { plural: chicken livers, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:40111, gramsPerPiece: 44 }
ground-chicken: { synonyms: [chicken mince, minced chicken], substitutes: [ground-turkey], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:05332, gramsPerCup: 225 }
cooked-chicken: { synonyms: [rotisserie chicken, shredded chicken, leftover chicken, roast chicken, roasted chicken, cooked chicken breast], substitutes: [cooked-turkey], strictestDiet: omnivore, nutrientRef: usda:05013, gramsPerCup: 140 }
chicken-sausage: { plural: chicken sausages, substitutes: [turkey-sausage], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:07976, gramsPerPiece: 85 }
cornish-hen: { name: Cornish hen, plural: Cornish hens, synonyms: [Cornish game hen, poussin], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:05307, gramsPerPiece: 650, refusePercent: 32 }
turkey: { synonyms: [whole turkey], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36300, refusePercent: 29 }
turkey-breast: { plural: turkey breasts, synonyms: [turkey breast roast], parent: turkey, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36304, gramsPerPiece: 1100 }
bone-in-turkey-breast: { name: bone-in turkey breast, plural: bone-in turkey breasts, synonyms: [turkey crown], parent: turkey-breast, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36300, gramsPerPiece: 1800, refusePercent: 15 }
turkey-cutlet: { plural: turkey cutlets, synonyms: [turkey escalope, turkey steak], parent: turkey-breast, substitutes: [chicken-cutlet], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36304, gramsPerPiece: 115 }
turkey-tenderloin: { plural: turkey tenderloins, parent: turkey-breast, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36304, gramsPerPiece: 340 }
turkey-leg: { plural: turkey legs, synonyms: [turkey drumstick], parent: turkey, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36305, gramsPerPiece: 450, refusePercent: 25 }
ground-turkey: { synonyms: [turkey mince, minced turkey], substitutes: [ground-chicken], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:05305, gramsPerCup: 225 }
cooked-turkey: { synonyms: [leftover turkey, roast turkey], substitutes: [cooked-chicken], strictestDiet: omnivore, nutrientRef: usda:05168, gramsPerCup: 140 }
deli-turkey: { synonyms: [sliced turkey, smoked turkey, turkey slices], substitutes: [ham], strictestDiet: omnivore, nutrientRef: ciqual:28964, gramsPerUnit: { slice: 25 } }
turkey-bacon: { strictestDiet: omnivore, nutrientRef: usda:07974, gramsPerPiece: 15, gramsPerUnit: { slice: 15 } }
turkey-sausage: { plural: turkey sausages, substitutes: [chicken-sausage], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: usda:07955, gramsPerPiece: 85 }
duck: { synonyms: [whole duck], strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36204, refusePercent: 28 }
duck-breast: { plural: duck breasts, synonyms: [magret], parent: duck, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36206, gramsPerPiece: 225 }
duck-leg: { plural: duck legs, parent: duck, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36204, gramsPerPiece: 250, refusePercent: 25 }
quail: { strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36100, gramsPerPiece: 120, refusePercent: 10 }
goose: { strictestDiet: omnivore, rawProtein: poultry }
pheasant: { plural: pheasants, strictestDiet: omnivore, rawProtein: poultry }
guinea-fowl: { strictestDiet: omnivore, rawProtein: poultry }

# Beef and veal
beef: { strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6201 }
steak: { plural: steaks, synonyms: [beef steak], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6201, gramsPerPiece: 280 }
ribeye-steak: { plural: ribeye steaks, synonyms: [ribeye, rib-eye steak, rib eye, Scotch fillet, entrecôte], parent: steak, substitutes: [strip-steak, sirloin-steak], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6103, gramsPerPiece: 340 }
sirloin-steak: { plural: sirloin steaks, synonyms: [sirloin, top sirloin, rump steak, beef sirloin, top sirloin steak, beef sirloin steak], parent: steak, substitutes: [strip-steak, ribeye-steak], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6206, gramsPerPiece: 250 }
strip-steak: { plural: strip steaks, synonyms: [New York strip, New York strip steak, striploin], parent: steak, substitutes: [ribeye-steak, sirloin-steak], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: usda:13909, gramsPerPiece: 280 }
flank-steak: { plural: flank steaks, synonyms: [bavette, London broil], parent: steak, substitutes: [skirt-steak], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6212, gramsPerPiece: 680 }
skirt-steak: { plural: skirt steaks, parent: steak, substitutes: [flank-steak], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: usda:23163, gramsPerPiece: 450 }
hanger-steak: { plural: hanger steaks, synonyms: [onglet], parent: steak, substitutes: [flank-steak], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6204, gramsPerPiece: 450 }
flat-iron-steak: { plural: flat iron steaks, synonyms: [oyster blade steak], parent: steak, substitutes: [sirloin-steak], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6002, gramsPerPiece: 225 }
t-bone-steak: { name: T-bone steak, plural: T-bone steaks, synonyms: [porterhouse steak], parent: steak, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: usda:23005, gramsPerPiece: 450, refusePercent: 18 }
filet-mignon: { plural: filet mignons, synonyms: [fillet steak, tenderloin steak, eye fillet], parent: steak, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6116, gramsPerPiece: 170 }
beef-tenderloin: { plural: beef tenderloins, synonyms: [beef fillet, fillet of beef], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6116, gramsPerPiece: 1800 }
beef-roast: { plural: beef roasts, synonyms: [eye of round, top round, topside, silverside, rump roast, beef joint], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6106, gramsPerPiece: 1100 }
beef-chuck: { synonyms: [chuck roast, chuck steak, braising steak, beef chuck roast], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6270 }
stew-beef: { synonyms: [stewing beef, stewing steak, beef stew meat, stew meat], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6231 }
beef-short-rib: { plural: beef short ribs, synonyms: [short rib, flanken rib], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6122, gramsPerPiece: 120, refusePercent: 25 }
beef-brisket: { synonyms: [brisket], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat }
prime-rib: { synonyms: [rib roast, rib of beef, standing rib roast], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat }
beef-shank: { plural: beef shanks, synonyms: [beef shin, shin of beef], parent: beef, strictestDiet: omnivore, rawProtein: whole-meat }
oxtail: { plural: oxtails, strictestDiet: omnivore, rawProtein: whole-meat }
beef-liver: { synonyms: [calf's liver, calves' liver], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:40104 }
ground-beef: { synonyms: [beef mince, minced beef, mince, hamburger meat, ground chuck, hamburger], substitutes: [ground-lamb, ground-pork], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:6254, gramsPerCup: 225 }
lean-ground-beef: { synonyms: [lean beef mince, lean minced beef, ground sirloin], parent: ground-beef, strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:6252, gramsPerCup: 225 }
corned-beef: { synonyms: [salt beef], allergens: [mustard], strictestDiet: omnivore, nutrientRef: ciqual:28505, gramsPerCup: 150, gramsPerUnit: { slice: 28 } }
deli-roast-beef: { synonyms: [roast beef], strictestDiet: omnivore, nutrientRef: usda:07043, gramsPerUnit: { slice: 20 } }
pastrami: { substitutes: [corned-beef], allergens: [mustard], strictestDiet: omnivore, nutrientRef: usda:13355, gramsPerUnit: { slice: 28 } }
bresaola: { strictestDiet: omnivore, nutrientRef: ciqual:28503, gramsPerUnit: { slice: 8 } }
veal: { strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6550 }
veal-cutlet: { plural: veal cutlets, synonyms: [veal escalope, veal scallopini], parent: veal, substitutes: [pork-cutlet], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:6521, gramsPerPiece: 110 }
veal-chop: { plural: veal chops, parent: veal, strictestDiet: omnivore, rawProtein: whole-meat }
veal-shank: { plural: veal shanks, synonyms: [osso buco], parent: veal, strictestDiet: omnivore, rawProtein: whole-meat }
ground-veal: { synonyms: [veal mince, minced veal], substitutes: [ground-pork], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:6535 }

# Pork
pork: { strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28302 }
pork-chop: { plural: pork chops, synonyms: [pork loin chop], parent: pork, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28100, gramsPerPiece: 170 }
boneless-pork-chop: { plural: boneless pork chops, synonyms: [pork loin steak, pork steak], parent: pork-chop, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: usda:10062, gramsPerPiece: 170 }
bone-in-pork-chop: { name: bone-in pork chop, plural: bone-in pork chops, synonyms: [pork rib chop], parent: pork-chop, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28100, gramsPerPiece: 240, refusePercent: 20 }
pork-cutlet: { plural: pork cutlets, synonyms: [pork escalope, pork schnitzel], parent: pork, substitutes: [veal-cutlet], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28460, gramsPerPiece: 115 }
pork-tenderloin: { plural: pork tenderloins, synonyms: [pork fillet], parent: pork, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28204, gramsPerPiece: 500 }
pork-loin: { plural: pork loins, synonyms: [pork loin roast, pork roast, loin of pork], parent: pork, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28300, gramsPerPiece: 1000 }
pork-shoulder: { synonyms: [pork butt, Boston butt, pork neck, pork collar], parent: pork, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28001 }
pork-belly: { synonyms: [belly pork], parent: pork, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: usda:10005 }
pork-ribs: { synonyms: [ribs], parent: pork, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28400, refusePercent: 30 }
baby-back-ribs: { synonyms: [pork back ribs, pork loin ribs], parent: pork-ribs, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: usda:10192, gramsPerPiece: 900, refusePercent: 30 }
spare-ribs: { synonyms: [spareribs, pork spare ribs, pork spareribs, St. Louis ribs], parent: pork-ribs, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28400, gramsPerPiece: 1300, refusePercent: 30 }
ground-pork: { synonyms: [pork mince, minced pork], substitutes: [ground-beef], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: usda:10219, gramsPerCup: 225 }
bacon: { synonyms: [streaky bacon, bacon rasher, smoked bacon, smoked streaky bacon, slab bacon], substitutes: [pancetta], strictestDiet: omnivore, nutrientRef: usda:10123, gramsPerCup: 225, gramsPerPiece: 28, gramsPerUnit: { slice: 28 } }
thick-cut-bacon: { name: thick-cut bacon, parent: bacon, strictestDiet: omnivore, nutrientRef: usda:10123, gramsPerCup: 225, gramsPerPiece: 40, gramsPerUnit: { slice: 40 } }
canadian-bacon: { name: Canadian bacon, synonyms: [back bacon, smoked back bacon], substitutes: [ham], strictestDiet: omnivore, nutrientRef: ciqual:28727, gramsPerPiece: 20, gramsPerUnit: { slice: 20 } }
lardons: { synonyms: [bacon lardons], substitutes: [bacon, pancetta], strictestDiet: omnivore, nutrientRef: ciqual:28501, gramsPerCup: 150 }
pancetta: { substitutes: [bacon, guanciale], strictestDiet: omnivore, nutrientRef: ciqual:28858, gramsPerCup: 150, gramsPerUnit: { slice: 10 } }
guanciale: { substitutes: [pancetta], strictestDiet: omnivore }
ham: { synonyms: [cooked ham, deli ham, smoked ham, Black Forest ham], strictestDiet: omnivore, nutrientRef: ciqual:28900, gramsPerCup: 140, gramsPerUnit: { slice: 28 } }
ham-steak: { plural: ham steaks, parent: ham, strictestDiet: omnivore, nutrientRef: usda:10149, gramsPerPiece: 225 }
gammon: { synonyms: [gammon steak, gammon joint, uncooked ham, fresh ham, raw ham], strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:28700 }
ham-hock: { plural: ham hocks, synonyms: [smoked ham hock, pork knuckle], strictestDiet: omnivore, rawProtein: whole-meat }
prosciutto: { synonyms: [Parma ham, prosciutto di Parma], substitutes: [serrano-ham], strictestDiet: omnivore, nutrientRef: ciqual:28844, gramsPerUnit: { slice: 14 } }
serrano-ham: { name: Serrano ham, synonyms: [jamón], substitutes: [prosciutto], strictestDiet: omnivore, nutrientRef: ciqual:28845, gramsPerUnit: { slice: 14 } }
sausage: { plural: sausages, synonyms: [pork sausage, banger, snag, chipolata], allergens: [gluten, sulfites], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:30110, gramsPerPiece: 75 }
italian-sausage: { name: Italian sausage, plural: Italian sausages, synonyms: [sweet Italian sausage, hot Italian sausage, mild Italian sausage, spicy Italian sausage], parent: sausage, substitutes: [bratwurst], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: usda:07036, gramsPerPiece: 100 }
bratwurst: { plural: bratwursts, synonyms: [brat], parent: sausage, substitutes: [italian-sausage], allergens: [milk, mustard], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:30110, gramsPerPiece: 85 } # nearest food
breakfast-sausage: { plural: breakfast sausages, synonyms: [breakfast link, sausage link], parent: sausage, strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: usda:07063, gramsPerPiece: 25 }
sausage-meat: { synonyms: [sausagemeat, bulk sausage, ground sausage, sausage mince, bulk pork sausage], parent: sausage, allergens: [gluten, sulfites], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: usda:07063, gramsPerCup: 225 }
chorizo: { synonyms: [Spanish chorizo, cured chorizo, chorizo sausage], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:30316, gramsPerCup: 140, gramsPerPiece: 60, gramsPerUnit: { slice: 4 } }
mexican-chorizo: { name: Mexican chorizo, synonyms: [fresh chorizo, cooking chorizo, raw chorizo], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:30315, gramsPerCup: 225, gramsPerPiece: 90 }
smoked-sausage: { plural: smoked sausages, substitutes: [kielbasa, andouille-sausage], allergens: [mustard], strictestDiet: omnivore, nutrientRef: usda:07916, gramsPerCup: 140, gramsPerPiece: 85 }
kielbasa: { synonyms: [Polish sausage], substitutes: [smoked-sausage], allergens: [mustard], strictestDiet: omnivore, nutrientRef: usda:07970, gramsPerCup: 140, gramsPerPiece: 370 }
andouille-sausage: { plural: andouille sausages, synonyms: [andouille], substitutes: [smoked-sausage, kielbasa], allergens: [mustard], strictestDiet: omnivore, nutrientRef: usda:07916, gramsPerCup: 140, gramsPerPiece: 85 } # nearest food
hot-dog: { plural: hot dogs, synonyms: [frankfurter, wiener, frank], allergens: [soy, milk, mustard], strictestDiet: omnivore, nutrientRef: ciqual:30134, gramsPerPiece: 48 }
cocktail-sausage: { plural: cocktail sausages, synonyms: [little smokies, cocktail frank], allergens: [gluten, mustard, sulfites], strictestDiet: omnivore, nutrientRef: ciqual:30746, gramsPerPiece: 10 }
pepperoni: { substitutes: [salami], allergens: [mustard], strictestDiet: omnivore, nutrientRef: usda:07057, gramsPerCup: 130, gramsPerUnit: { slice: 2 } }
salami: { synonyms: [Genoa salami, soppressata], substitutes: [pepperoni], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:30350, gramsPerCup: 130, gramsPerUnit: { slice: 10 } }
mortadella: { allergens: [milk, nuts], strictestDiet: omnivore, nutrientRef: ciqual:30797, gramsPerUnit: { slice: 15 } }
black-pudding: { synonyms: [blood sausage], allergens: [gluten], strictestDiet: omnivore }

# Lamb and game
lamb: { strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:21502 }
lamb-chop: { plural: lamb chops, synonyms: [lamb loin chop, lamb cutlet, lamb rib chop], parent: lamb, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:21521, gramsPerPiece: 110, refusePercent: 25 }
rack-of-lamb: { plural: racks of lamb, synonyms: [lamb rack], parent: lamb, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:21517, gramsPerPiece: 680, refusePercent: 27 }
leg-of-lamb: { plural: legs of lamb, synonyms: [lamb leg, lamb leg steak], parent: lamb, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:21502, gramsPerPiece: 1800 }
lamb-shoulder: { synonyms: [shoulder of lamb], parent: lamb, strictestDiet: omnivore, rawProtein: whole-meat, nutrientRef: ciqual:21504 }
lamb-shank: { plural: lamb shanks, parent: lamb, strictestDiet: omnivore, rawProtein: whole-meat }
ground-lamb: { synonyms: [lamb mince, minced lamb], substitutes: [ground-beef], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: usda:17224, gramsPerCup: 225 }
merguez: { synonyms: [merguez sausage], allergens: [sulfites], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:30150, gramsPerPiece: 60 }
goat: { synonyms: [goat meat], strictestDiet: omnivore, rawProtein: whole-meat }
venison: { strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:14006 }
rabbit: { strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: ciqual:34001 }
ground-bison: { synonyms: [bison mince], substitutes: [ground-beef], strictestDiet: omnivore, rawProtein: ground-meat, nutrientRef: usda:17330 }
