# Salt and pepper
salt: { synonyms: [table salt, fine salt, iodized salt, cooking salt], isStaple: true, nutrientRef: ciqual:11017, gramsPerCup: 292 }
kosher-salt: { synonyms: [coarse salt, rock salt], parent: salt, isStaple: true, nutrientRef: ciqual:11017, gramsPerCup: 190 }
sea-salt: { parent: salt, isStaple: true, nutrientRef: ciqual:11082, gramsPerCup: 280 }
flaky-sea-salt: { synonyms: [flaky salt, sea salt flakes, Maldon salt, fleur de sel, flaked sea salt, Maldon sea salt], parent: salt, isStaple: true, nutrientRef: ciqual:11082, gramsPerCup: 135 }
black-pepper: { synonyms: [pepper, ground black pepper, ground pepper, cracked black pepper], isStaple: true, nutrientRef: ciqual:11015, gramsPerCup: 110 }
black-peppercorn: { plural: black peppercorns, synonyms: [peppercorn], parent: black-pepper, isStaple: true, nutrientRef: ciqual:11015, gramsPerCup: 139, gramsPerPiece: 0.05 }
white-pepper: { synonyms: [ground white pepper, white peppercorn], substitutes: [black-pepper], nutrientRef: ciqual:11015, gramsPerCup: 114 } # nearest food
sichuan-peppercorn: { name: Sichuan peppercorn, plural: Sichuan peppercorns, synonyms: [Sichuan pepper, Szechuan peppercorn, Szechuan pepper], nutrientRef: ciqual:11015, gramsPerCup: 80 } # nearest food
pink-peppercorn: { plural: pink peppercorns }
green-peppercorn: { plural: green peppercorns }
garlic-salt: { nutrientRef: ciqual:11017, gramsPerCup: 210 } # nearest food
celery-salt: { allergens: [celery], nutrientRef: ciqual:11017, gramsPerCup: 190 } # nearest food
seasoned-salt: { synonyms: [seasoning salt], allergens: [celery], nutrientRef: ciqual:11017, gramsPerCup: 190 } # nearest food
msg: { name: MSG, synonyms: [monosodium glutamate] }

# Spices
allspice: { synonyms: [ground allspice, allspice berry], nutrientRef: ciqual:11081, gramsPerCup: 96 } # nearest food
amchur: { synonyms: [amchoor, mango powder], nutrientRef: ciqual:11081, gramsPerCup: 120 } # nearest food
anise-seed: { plural: anise seeds, synonyms: [aniseed, anise], substitutes: [fennel-seed] }
asafoetida: { synonyms: [hing], allergens: [gluten] }
caraway-seed: { plural: caraway seeds, synonyms: [caraway], nutrientRef: ciqual:11064, gramsPerCup: 107 }
ground-cardamom: { synonyms: [cardamom], substitutes: [cardamom-pod], nutrientRef: ciqual:11081, gramsPerCup: 93 } # nearest food
cardamom-pod: { plural: cardamom pods, synonyms: [green cardamom pod, cardamom seed, green cardamom], nutrientRef: ciqual:11081, gramsPerPiece: 0.2 } # nearest food
cayenne-pepper: { synonyms: [cayenne, ground red pepper], substitutes: [red-pepper-flakes], nutrientRef: ciqual:11088, gramsPerCup: 85 }
celery-seed: { plural: celery seeds, allergens: [celery], nutrientRef: usda:02007, gramsPerCup: 104 }
chili-powder: { synonyms: [chilli powder, chile powder, red chilli powder, ground chili], substitutes: [ancho-chili-powder], nutrientRef: usda:02009, gramsPerCup: 128 }
ancho-chili-powder: { synonyms: [ancho chile powder, ancho powder], substitutes: [chili-powder], nutrientRef: usda:02009, gramsPerCup: 128 } # nearest food
chipotle-powder: { synonyms: [chipotle chili powder, chipotle chile powder, ground chipotle], substitutes: [smoked-paprika], nutrientRef: usda:02031, gramsPerCup: 128 } # nearest food
kashmiri-chili-powder: { name: Kashmiri chili powder, synonyms: [Kashmiri chilli powder], substitutes: [paprika], nutrientRef: ciqual:11049, gramsPerCup: 110 } # nearest food
gochugaru: { synonyms: [Korean chili flakes], substitutes: [aleppo-pepper, red-pepper-flakes], nutrientRef: ciqual:11049, gramsPerCup: 110 } # nearest food
aleppo-pepper: { name: Aleppo pepper, synonyms: [pul biber], substitutes: [red-pepper-flakes], nutrientRef: ciqual:11088, gramsPerCup: 100 } # nearest food
red-pepper-flakes: { synonyms: [crushed red pepper, chili flakes, chilli flakes, chile flakes, dried chilli flakes, red chili flakes, red chile flakes, red chilli flakes, pepper flakes, crushed chillies], substitutes: [cayenne-pepper], nutrientRef: ciqual:11088, gramsPerCup: 90 }
dried-chili: { plural: dried chilies, synonyms: [dried chile, dried chilli, dried red chili, dried red chile, dried red chilli, chile de árbol], substitutes: [red-pepper-flakes], nutrientRef: usda:11962, gramsPerCup: 37, gramsPerPiece: 0.5 }
ancho-chile: { plural: ancho chiles, synonyms: [ancho, dried ancho chile] }
guajillo-chile: { plural: guajillo chiles, synonyms: [guajillo] }
cinnamon: { synonyms: [ground cinnamon, cinnamon powder], nutrientRef: ciqual:11025, gramsPerCup: 125 }
cinnamon-stick: { plural: cinnamon sticks, synonyms: [cinnamon quill, stick cinnamon, sticks cinnamon, whole cinnamon], nutrientRef: ciqual:11025, gramsPerPiece: 3 }
ground-cloves: { substitutes: [allspice], nutrientRef: ciqual:11052, gramsPerCup: 104 }
whole-clove: { plural: whole cloves, synonyms: [clove], nutrientRef: ciqual:11052, gramsPerCup: 100, gramsPerPiece: 0.1 }
ground-coriander: { synonyms: [coriander powder, dried coriander], substitutes: [coriander-seed], nutrientRef: ciqual:11081, gramsPerCup: 80 } # nearest food
coriander-seed: { plural: coriander seeds, synonyms: [whole coriander], substitutes: [ground-coriander], nutrientRef: ciqual:11081, gramsPerCup: 80 } # nearest food
cumin: { synonyms: [ground cumin, cumin powder], substitutes: [cumin-seed], nutrientRef: ciqual:11042, gramsPerCup: 96 }
cumin-seed: { plural: cumin seeds, synonyms: [jeera, whole cumin], substitutes: [cumin], nutrientRef: ciqual:11042, gramsPerCup: 96 }
fennel-seed: { plural: fennel seeds, synonyms: [ground fennel], nutrientRef: ciqual:11066, gramsPerCup: 93 }
fenugreek: { synonyms: [fenugreek seed], nutrientRef: ciqual:11077, gramsPerCup: 178 }
dried-fenugreek-leaves: { synonyms: [kasuri methi, methi, fenugreek leaves], nutrientRef: ciqual:11024, gramsPerCup: 25 } # nearest food
garlic-powder: { synonyms: [granulated garlic, garlic granules, dried garlic, ground garlic], substitutes: [garlic], nutrientRef: ciqual:11023, gramsPerCup: 155 }
ground-ginger: { synonyms: [ginger powder, dried ginger, powdered ginger], nutrientRef: ciqual:11006, gramsPerCup: 83 }
juniper-berry: { plural: juniper berries }
mace: { substitutes: [nutmeg], nutrientRef: ciqual:11048, gramsPerCup: 85 } # nearest food
mustard-powder: { synonyms: [dry mustard, ground mustard, English mustard powder, dried mustard], allergens: [mustard], nutrientRef: usda:02024, gramsPerCup: 101 }
mustard-seed: { plural: mustard seeds, synonyms: [black mustard seed, yellow mustard seed, brown mustard seed], allergens: [mustard], nutrientRef: usda:02024, gramsPerCup: 160 }
nigella-seed: { plural: nigella seeds, synonyms: [kalonji, black onion seed], nutrientRef: ciqual:11042, gramsPerCup: 130 } # nearest food
nutmeg: { synonyms: [ground nutmeg], substitutes: [mace], nutrientRef: ciqual:11048, gramsPerCup: 112 }
onion-powder: { synonyms: [granulated onion, onion granules], nutrientRef: usda:02026, gramsPerCup: 110 }
dried-onion: { synonyms: [onion flakes, dried minced onion], substitutes: [onion-powder], nutrientRef: ciqual:20180, gramsPerCup: 56 }
paprika: { synonyms: [sweet paprika, Hungarian paprika], nutrientRef: ciqual:11049, gramsPerCup: 109 }
smoked-paprika: { synonyms: [pimentón, Spanish paprika, sweet smoked paprika, smoked sweet paprika], parent: paprika, nutrientRef: ciqual:11049, gramsPerCup: 109 }
hot-paprika: { parent: paprika, nutrientRef: ciqual:11049, gramsPerCup: 109 }
poppy-seed: { plural: poppy seeds, nutrientRef: ciqual:11061, gramsPerCup: 141 }
saffron: { synonyms: [saffron thread, saffron strand], nutrientRef: ciqual:11039, gramsPerCup: 34 }
sesame-seed: { plural: sesame seeds, synonyms: [sesame, white sesame seed], allergens: [sesame], nutrientRef: ciqual:15010, gramsPerCup: 144 }
black-sesame-seed: { plural: black sesame seeds, parent: sesame-seed, allergens: [sesame], nutrientRef: ciqual:15010, gramsPerCup: 144 }
star-anise: { nutrientRef: ciqual:11066, gramsPerPiece: 1 } # nearest food
sumac: { substitutes: [lemon-zest], nutrientRef: ciqual:11081, gramsPerCup: 130 } # nearest food
turmeric: { synonyms: [ground turmeric, turmeric powder, haldi], nutrientRef: ciqual:11089, gramsPerCup: 150 }

# Dried herbs
bay-leaf: { plural: bay leaves, synonyms: [bay, fresh bay leaf], nutrientRef: ciqual:11053, gramsPerPiece: 0.2, gramsPerUnit: { leaf: 0.2 } }
dried-basil: { substitutes: [italian-seasoning, dried-oregano], nutrientRef: ciqual:11032, gramsPerCup: 34 }
dried-chives: { substitutes: [chives], nutrientRef: ciqual:11024, gramsPerCup: 3 } # nearest food
dried-cilantro: { substitutes: [cilantro], nutrientRef: usda:02012, gramsPerCup: 29 }
dried-dill: { synonyms: [dried dill weed], substitutes: [dill], nutrientRef: ciqual:11024, gramsPerCup: 50 } # nearest food
dried-marjoram: { synonyms: [marjoram], substitutes: [dried-oregano], nutrientRef: ciqual:11034, gramsPerCup: 27 }
dried-mint: { substitutes: [mint], nutrientRef: ciqual:11032, gramsPerCup: 26 } # nearest food
dried-oregano: { synonyms: [oregano, Mexican oregano, dried oregano leaves], substitutes: [italian-seasoning, dried-marjoram, fresh-oregano], nutrientRef: ciqual:11035, gramsPerCup: 48 }
dried-parsley: { synonyms: [parsley flakes], substitutes: [parsley], nutrientRef: ciqual:11024, gramsPerCup: 26 }
dried-rosemary: { substitutes: [rosemary, dried-thyme], nutrientRef: ciqual:11038, gramsPerCup: 53 } # nearest food
dried-sage: { synonyms: [ground sage, rubbed sage], substitutes: [sage], nutrientRef: ciqual:11037, gramsPerCup: 32 }
dried-tarragon: { substitutes: [tarragon], nutrientRef: ciqual:11032, gramsPerCup: 29 } # nearest food
dried-thyme: { synonyms: [ground thyme], substitutes: [thyme, herbes-de-provence], nutrientRef: ciqual:11038, gramsPerCup: 48 }
dried-lavender: { synonyms: [lavender] }

# Blends
italian-seasoning: { name: Italian seasoning, synonyms: [Italian herbs, mixed herbs, dried mixed herbs, dried herbs, mixed dried herbs], substitutes: [dried-oregano, herbes-de-provence], nutrientRef: ciqual:11035, gramsPerCup: 48 } # nearest food
herbes-de-provence: { name: herbes de Provence, substitutes: [italian-seasoning], nutrientRef: ciqual:11038, gramsPerCup: 48 } # nearest food
bouquet-garni: {}
poultry-seasoning: { substitutes: [dried-sage], nutrientRef: usda:02034, gramsPerCup: 70 }
curry-powder: { synonyms: [Madras curry powder], substitutes: [garam-masala], allergens: [celery, mustard], nutrientRef: ciqual:11005, gramsPerCup: 101 }
garam-masala: { substitutes: [curry-powder], nutrientRef: ciqual:11005, gramsPerCup: 101 } # nearest food
tandoori-masala: { synonyms: [tandoori spice, tandoori seasoning], substitutes: [garam-masala], nutrientRef: ciqual:11005, gramsPerCup: 101 } # nearest food
chaat-masala: { allergens: [gluten], nutrientRef: usda:02075, gramsPerCup: 130 } # nearest food
five-spice-powder: { name: five-spice powder, synonyms: [Chinese five-spice, five-spice, Chinese five-spice powder, "5-spice powder"], nutrientRef: ciqual:11081, gramsPerCup: 100 } # nearest food
cajun-seasoning: { name: Cajun seasoning, synonyms: [Cajun spice, Creole seasoning, blackening seasoning], substitutes: [old-bay-seasoning], nutrientRef: usda:02075, gramsPerCup: 140 } # nearest food
old-bay-seasoning: { name: Old Bay seasoning, synonyms: [Old Bay, seafood seasoning], substitutes: [cajun-seasoning], allergens: [celery, mustard], nutrientRef: usda:02075, gramsPerCup: 115 } # nearest food
taco-seasoning: { synonyms: [taco seasoning mix], substitutes: [fajita-seasoning, chili-powder], nutrientRef: usda:02075, gramsPerCup: 137 }
fajita-seasoning: { substitutes: [taco-seasoning], nutrientRef: usda:02075, gramsPerCup: 137 } # nearest food
jerk-seasoning: { synonyms: [jerk spice, Jamaican jerk seasoning], nutrientRef: usda:02075, gramsPerCup: 130 } # nearest food
lemon-pepper: { synonyms: [lemon pepper seasoning], nutrientRef: usda:02075, gramsPerCup: 135 } # nearest food
ranch-seasoning: { synonyms: [ranch seasoning mix, ranch dressing mix], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:02075, gramsPerCup: 145 } # nearest food
steak-seasoning: { synonyms: [Montreal steak seasoning], nutrientRef: usda:02075, gramsPerCup: 155 } # nearest food
barbecue-rub: { synonyms: [BBQ rub, barbecue seasoning, BBQ seasoning, dry rub], allergens: [celery, mustard], nutrientRef: usda:02075, gramsPerCup: 145 } # nearest food
chili-lime-seasoning: { synonyms: [Tajín], nutrientRef: usda:02075, gramsPerCup: 190 } # nearest food
adobo-seasoning: {}
everything-bagel-seasoning: { synonyms: [everything seasoning], allergens: [sesame], nutrientRef: ciqual:15010, gramsPerCup: 145 } # nearest food
zaatar: { name: za'atar, synonyms: [zatar, za'atar seasoning], allergens: [gluten, sesame], nutrientRef: ciqual:11038, gramsPerCup: 110 } # nearest food
ras-el-hanout: { synonyms: [Moroccan seasoning], substitutes: [baharat, garam-masala], nutrientRef: ciqual:11081, gramsPerCup: 105 } # nearest food
baharat: { synonyms: [Lebanese seven spice], substitutes: [ras-el-hanout], nutrientRef: ciqual:11081, gramsPerCup: 105 } # nearest food
berbere: { nutrientRef: usda:02009, gramsPerCup: 128 } # nearest food
dukkah: { allergens: [nuts, sesame] }
shichimi-togarashi: { synonyms: [togarashi, Japanese seven spice], allergens: [sesame], nutrientRef: ciqual:11088, gramsPerCup: 110 } # nearest food
furikake: { allergens: [gluten, fish, soy, sesame], strictestDiet: pescatarian, nutrientRef: ciqual:15010, gramsPerCup: 110 } # nearest food
pumpkin-pie-spice: { synonyms: [pumpkin spice, mixed spice, apple pie spice], substitutes: [cinnamon], nutrientRef: usda:02035, gramsPerCup: 90 }
onion-soup-mix: { allergens: [gluten, soy] }
nutritional-yeast: { synonyms: [nooch, nutritional yeast flakes], nutrientRef: ciqual:11009, gramsPerCup: 60 }
nori: { synonyms: [seaweed, nori seaweed], nutrientRef: ciqual:20987, gramsPerCup: 20, gramsPerPiece: 2.5, gramsPerUnit: { sheet: 2.5 } }
kombu: { synonyms: [kelp] }
bonito-flakes: { synonyms: [katsuobushi], allergens: [fish], strictestDiet: pescatarian }
